import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorScreen } from "@/components/app/ErrorScreen";
import { SessionGate } from "@/components/app/SessionGate";
import { ToastHost } from "@/components/ui/ToastHost";
import { SessionManagerContext } from "@/hooks/useServices";
import type { Adapters } from "@/platform/adapters";
import { SessionManager } from "@/services/session/sessionManager";
import { ColorSchemeProvider } from "@/theme/ColorSchemeProvider";
import { fontSources } from "@/theme/fonts";

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(adapters));
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  useEffect(() => () => void sessionManager.close(), [sessionManager]);

  return (
    <ColorSchemeProvider>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <SessionManagerContext value={sessionManager}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <SessionGate areFontsReady={areFontsLoaded || fontError !== null} />
            </ErrorBoundary>
            <ToastHost toasts={sessionManager.toasts} />
          </SessionManagerContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ColorSchemeProvider>
  );
}
