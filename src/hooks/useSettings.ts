import { useMutation } from "@tanstack/react-query";

import type { SettingsRecord } from "@/api/types";
import { SETTINGS } from "@/storage/storedValues";

import { useStoredValue } from "./useLocalQuery";
import { useServices } from "./useServices";

export function useSettings(): SettingsRecord | undefined {
  return useStoredValue(SETTINGS);
}

export function useUpdateSettings(): (fields: Partial<SettingsRecord>) => void {
  const { settings } = useServices();
  return useMutation({ mutationFn: (fields: Partial<SettingsRecord>) => settings.update(fields) })
    .mutate;
}
