import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorScreen } from "@/components/app/ErrorScreen";
import { SessionGate } from "@/components/app/SessionGate";
import { ToastHost } from "@/components/ui/ToastHost";
import { SessionManagerContext } from "@/hooks/useServices";
import type { Adapters } from "@/platform/adapters";
import { SessionManager } from "@/services/session/sessionManager";
import { fontSources } from "@/theme/fonts";
import { IsDarkContext } from "@/theme/useTheme";

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(adapters));
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isDark = useColorScheme() === "dark";
  useEffect(() => () => void sessionManager.close(), [sessionManager]);

  return (
    <IsDarkContext value={isDark}>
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
    </IsDarkContext>
  );
}
