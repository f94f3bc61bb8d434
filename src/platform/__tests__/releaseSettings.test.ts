import { parseReleaseSettings } from "../releaseSettings";

const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: "https://api.example.com/",
  EXPO_PUBLIC_OIDC_ISSUER: "https://login.example.com",
  EXPO_PUBLIC_OIDC_CLIENT_ID: "earword",
  EXPO_PUBLIC_PRIVACY_POLICY_URL: "https://example.com/privacy",
  EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
};

test("the API address loses its trailing slash", () => {
  expect(parseReleaseSettings(ENVIRONMENT).EXPO_PUBLIC_API_URL).toBe("https://api.example.com");
});

test.each([undefined, "http://api.example.com"])("the API address %s is refused by name", (url) => {
  expect(() => parseReleaseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_API_URL: url })).toThrow(
    "EXPO_PUBLIC_API_URL",
  );
});
