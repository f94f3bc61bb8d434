import { AuthRequest, fetchDiscoveryAsync, makeRedirectUri } from "expo-auth-session";
import { randomUUID } from "expo-crypto";

import type { IdentityProvider } from "../adapters";

/** OpenID Connect authorization code flow with PKCE. The server redeems the code. */
export function createIdentityProvider(issuer: string, clientId: string): IdentityProvider {
  return {
    async authorize() {
      const redirectUri = makeRedirectUri({ native: "earword://signin" });
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        usePKCE: true,
        // Without prompt=login, the browser's cookie would sign the previous learner in again.
        extraParams: { nonce, prompt: "login" },
      });
      const result = await request.promptAsync(await fetchDiscoveryAsync(issuer));
      if (result.type !== "success" || !result.params.code || !request.codeVerifier) return null;
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri, nonce };
    },
  };
}
