import { useCallback, useSyncExternalStore } from "react";

import { type LocalDate, toLocalDate } from "@/domain/localDate";

import { useServices } from "./useServices";

const CLOCK_CHECK_INTERVAL_MS = 60_000;

/** Returns a value derived from the current time, checked once a minute and on foregrounding. */
export function useClockValue<Value extends string | number>(
  deriveValue: (now: Date) => Value,
): Value {
  const { adapters, connectivity } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
      const unsubscribe = connectivity.onForeground(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(adapters.getNow()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
