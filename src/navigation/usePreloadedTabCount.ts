import { startTransition, useEffect, useState } from "react";

const PRELOAD_INTERVAL_MS = 400;

/** Counts up to `tabCount` after launch, so that the tabs mount one by one before they are tapped. */
export function usePreloadedTabCount(tabCount: number): number {
  const [preloadedCount, setPreloadedCount] = useState(0);
  useEffect(() => {
    if (preloadedCount === tabCount) return;
    const timer = setTimeout(
      () => startTransition(() => setPreloadedCount(preloadedCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [preloadedCount, tabCount]);
  return preloadedCount;
}
