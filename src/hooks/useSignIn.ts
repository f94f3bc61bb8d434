import { useState } from "react";

import { logUnexpectedError } from "@/services/backgroundTask";

import { useSessionManager } from "./useServices";

type SignInStatus = "idle" | "pending" | "refused" | "failed";

export function useSignIn(onSignedIn?: () => void): { status: SignInStatus; signIn(): void } {
  const sessionManager = useSessionManager();
  const [status, setStatus] = useState<SignInStatus>("idle");

  function signIn(): void {
    setStatus("pending");
    sessionManager.signIn().then(
      (isSignedIn) => {
        setStatus(isSignedIn ? "idle" : "refused");
        if (isSignedIn) onSignedIn?.();
      },
      (error: unknown) => {
        logUnexpectedError(error);
        setStatus("failed");
      },
    );
  }

  return { status, signIn };
}
