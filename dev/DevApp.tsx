import type { Adapters } from "@/platform/adapters";
import type { ServerAdapterName } from "@/platform/expo/createDeviceAdapters";
import { createHttpTransport } from "@/platform/expo/httpTransport";
import { createLegalPages } from "@/platform/expo/legalPages";
import { ColorSchemeProvider } from "@/theme/ColorSchemeProvider";
import Constants from "expo-constants";
import { lazy, type ReactElement, Suspense } from "react";
import { Platform } from "react-native";

import { FakeBilling } from "./billing/fakeBilling";
import { showTestStoreDialog, TestStoreDialog } from "./billing/TestStoreDialog";
import { seedDemoLearner } from "./demo/seedDemoLearner";
import { TestLoginDialog } from "./test-login/TestLoginDialog";
import { testLoginProvider } from "./test-login/testLoginProvider";

async function loadDeviceAdapters(): Promise<Omit<Adapters, ServerAdapterName>> {
  if (Platform.OS === "web") {
    return (await import("./browser/prepareBrowser")).prepareBrowser();
  }
  return (await import("@/platform/expo/createDeviceAdapters")).createDeviceAdapters();
}

function createDevHttpTransport(): Adapters["http"] {
  // The API runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const http = createHttpTransport(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`);
  return process.env.EXPO_PUBLIC_DEV_IN_MEMORY ? { ...http, openWebSocket: null } : http;
}

// In the browser, Skia must be loaded before any module that imports it.
const LoadedApp = lazy(async () => {
  const http = createDevHttpTransport();
  const adapters: Adapters = {
    ...(await loadDeviceAdapters()),
    billing: new FakeBilling(showTestStoreDialog),
    http,
    identityProvider: {
      async authorize() {
        const request = await testLoginProvider.authorize();
        if (request?.code.startsWith("demo")) await seedDemoLearner(http, request);
        return request;
      },
    },
    legalPages: createLegalPages({
      privacyPolicy: "https://example.com/privacy",
      terms: "https://example.com/terms",
    }),
  };
  const { App } = await import("@/App");
  return { default: () => <App adapters={adapters} /> };
});

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
      <ColorSchemeProvider>
        <TestLoginDialog />
        <TestStoreDialog />
      </ColorSchemeProvider>
    </Suspense>
  );
}
