import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";

import { SignInScreen } from "@/components/sign-in/SignInScreen";
import { LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { createQueryClient } from "@/hooks/queryClient";
import { invalidateScopes } from "@/hooks/useLocalQuery";
import { ServicesContext, useSessionManager } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { UserServices } from "@/services/userServices";

/** Shows Sign-in or the signed-in app, according to the session. */
export function SessionGate({ areFontsReady }: { areFontsReady: boolean }): ReactElement {
  const sessionManager = useSessionManager();
  const session = useStore(sessionManager.store);
  const { showBoundary } = useErrorBoundary();
  const isLoading = !areFontsReady || session.status === "loading";

  useEffect(() => {
    sessionManager.restore().catch(showBoundary);
  }, [sessionManager, showBoundary]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (session.status === "signedOut") return <SignInScreen />;
  return <SignedInApp key={session.services.userId} services={session.services} />;
}

/** Each learner gets a query cache of their own, so no result outlives their session. */
function SignedInApp({ services }: { services: UserServices }): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services.toasts));

  useEffect(
    () => services.database.subscribe((scopes) => invalidateScopes(queryClient, scopes)),
    [queryClient, services],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <RootNavigator />
      </QueryClientProvider>
    </ServicesContext>
  );
}
