import { useEffect } from "react";

import type { Account } from "@/api/types";
import { ACCOUNT } from "@/storage/storedValues";

import { useStoredValue } from "./useLocalQuery";
import { useIsOnline, useServices } from "./useServices";

/** Returns the stored account, and refreshes it on mount and when the network returns. */
export function useAccount(): Account | null {
  const { account } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) account.requestRefresh();
  }, [account, isOnline]);
  return useStoredValue(ACCOUNT) ?? null;
}
