import { keepPreviousData, type QueryClient, useQuery } from "@tanstack/react-query";

import type { SqlExecutor } from "@/platform/adapters";
import type { DataScope } from "@/storage/database";
import { getValue, type StoredValue } from "@/storage/valueRepository";

import { useServices } from "./useServices";

/**
 * Reads from SQLite, and again after each write to one of `scopes`. The result is undefined only
 * until the first read ends: while `key` changes, the previous result stays.
 */
export function useLocalQuery<Result>(
  scopes: DataScope[],
  key: unknown[],
  read: (sql: SqlExecutor) => Promise<Result>,
): Result | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { scopes },
    placeholderData: keepPreviousData,
    // An inactive result would be outdated by the time that its screen opens again.
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useLocalQuery(["values"], [storedValue.key], (sql) => getValue(sql, storedValue));
}

export function invalidateScopes(queryClient: QueryClient, changedScopes: DataScope[]): void {
  void queryClient.invalidateQueries({
    predicate: (query) =>
      (query.meta?.scopes as DataScope[] | undefined)?.some((scope) =>
        changedScopes.includes(scope),
      ) ?? false,
  });
}
