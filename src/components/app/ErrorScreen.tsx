import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        title="Something went wrong"
        message="Your words and lessons are safe. If this happens again, please update Earword."
      >
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
