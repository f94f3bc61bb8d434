import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/App";
import { unavailableBilling } from "@/platform/billing";
import { createDeviceAdapters } from "@/platform/expo/createDeviceAdapters";
import { createHttpTransport } from "@/platform/expo/httpTransport";
import { createIdentityProvider } from "@/platform/expo/identityProvider";
import { createLegalPages } from "@/platform/expo/legalPages";
import { parseReleaseSettings } from "@/platform/releaseSettings";

const settings = parseReleaseSettings({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
  EXPO_PUBLIC_OIDC_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
});

const adapters = {
  ...createDeviceAdapters(),
  billing: unavailableBilling,
  http: createHttpTransport(settings.EXPO_PUBLIC_API_URL),
  identityProvider: createIdentityProvider(
    settings.EXPO_PUBLIC_OIDC_ISSUER,
    settings.EXPO_PUBLIC_OIDC_CLIENT_ID,
  ),
  legalPages: createLegalPages({
    privacyPolicy: settings.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    terms: settings.EXPO_PUBLIC_TERMS_URL,
  }),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
