import { AuthRequest, fetchDiscoveryAsync } from "expo-auth-session";
import { randomUUID } from "expo-crypto";

import type { IdentityProvider } from "../adapters";

const REDIRECT_URI = "earword://signin";

/** OpenID Connect authorization code flow with PKCE. The server redeems the code. */
export function createIdentityProvider(issuer: string, clientId: string): IdentityProvider {
  return {
    async authorize() {
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        redirectUri: REDIRECT_URI,
        scopes: ["openid", "email"],
        usePKCE: true,
        // Without prompt=login, the browser's cookie would sign the previous learner in again.
        extraParams: { nonce, prompt: "login" },
      });
      const result = await request.promptAsync(await fetchDiscoveryAsync(issuer));
      if (result.type !== "success" || !result.params.code || !request.codeVerifier) return null;
      return {
        code: result.params.code,
        codeVerifier: request.codeVerifier,
        redirectUri: REDIRECT_URI,
        nonce,
      };
    },
  };
}
