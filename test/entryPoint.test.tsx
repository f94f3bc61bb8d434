import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

// jest-expo imitates Expo Go, in which the app never runs.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const hideSplashScreen = jest.fn();

// Only native modules are replaced. Expo's JavaScript and the app's adapters are real.
Object.assign(globalThis.expo.modules, {
  ExpoAudio: {
    AudioPlayer: class {
      addListener() {}
    },
    AudioRecorder: jest.fn(),
    setAudioModeAsync: async () => {},
  },
  ExpoSecureStore: { getValueWithKeyAsync: async () => null },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: hideSplashScreen },
  ExpoSQLite: {},
  ExpoWidgets: { LiveActivityFactory: jest.fn() },
});
Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  EXPO_PUBLIC_OIDC_ISSUER: "https://login.example.com",
  EXPO_PUBLIC_OIDC_CLIENT_ID: "earword",
  EXPO_PUBLIC_PRIVACY_POLICY_URL: "https://example.com/privacy",
  EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
});
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

// Outside the test, so that transforming the whole app does not count towards its timeout.
require("../index");

test("the production entry point replaces the splash screen with Sign-in", async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeEnabled();
  expect(hideSplashScreen).toHaveBeenCalled();
});
