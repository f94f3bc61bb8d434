import type { SignInRequest } from "@/api/types";
import type { IdentityProvider } from "@/platform/adapters";
import { createStore } from "zustand/vanilla";

/** `resolveLogin` is set while a sign-in waits for the dialog's choice. */
export const testLoginStore = createStore<{
  resolveLogin: ((loginName: string | null) => void) | null;
}>(() => ({ resolveLogin: null }));

/** The dev servers take the authorization code as the login name and ignore the other fields. */
export function buildTestLoginRequest(loginName: string): SignInRequest {
  return {
    code: loginName,
    codeVerifier: "test-login".padEnd(43, "-"),
    redirectUri: "earword://signin",
    nonce: "test-login-nonce",
  };
}

export const testLoginProvider: IdentityProvider = {
  authorize: () =>
    new Promise((resolve) => {
      testLoginStore.setState({
        resolveLogin(loginName) {
          testLoginStore.setState({ resolveLogin: null });
          resolve(loginName === null ? null : buildTestLoginRequest(loginName));
        },
      });
    }),
};
