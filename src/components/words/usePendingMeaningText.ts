import { useConnectivity, useIsOnline } from "@/hooks/useServices";

/** Says what a word with pending enrichment is waiting for. */
export function usePendingMeaningText(): string {
  const isOnline = useIsOnline();
  const isSessionExpired = useConnectivity((state) => state.isSessionExpired);
  if (!isOnline) return "Waiting for a connection";
  return isSessionExpired ? "Sign in again on Home" : "Finding the meaning…";
}
