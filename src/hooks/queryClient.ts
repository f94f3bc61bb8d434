import { MutationCache, QueryClient } from "@tanstack/react-query";

import { ApiError, NetworkError } from "@/api/errors";
import { logUnexpectedError } from "@/services/backgroundTask";
import type { Toasts } from "@/services/toasts";

/** Returns the text that the learner sees for a failed action. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return "No connection. Check it and try again.";
  if (!(error instanceof ApiError)) return "That didn't work. Please try again.";
  if (error.status === 401) return "Please sign in again on the Home screen.";
  if (error.code === "too_many_active_lessons")
    return "Please wait until your other lessons are ready.";
  if (error.status === 429) return "That was a lot at once. Please try again in a minute.";
  return "Earword has a problem right now. Please try again soon.";
}

/** A failed mutation shows a toast, unless it has an `onError` handler of its own. */
export function createQueryClient(toasts: Toasts): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        logUnexpectedError(error);
        if (!mutation.options.onError) toasts.show(describeError(error));
      },
    }),
  });
}
