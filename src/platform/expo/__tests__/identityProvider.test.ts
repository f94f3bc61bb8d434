import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";

import { createIdentityProvider } from "../identityProvider";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  fetchDiscoveryAsync: async (issuer: string) => ({ authorizationEndpoint: `${issuer}/authorize` }),
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      createHash("sha256").update(text).digest("base64"),
  };
});

const provider = createIdentityProvider("https://login.example.com", "earword");

/** Plays the provider, and returns the query of the authorization URL that the app opened. */
async function authorize(buildRedirectQuery: (state: string) => string) {
  let query = new URLSearchParams();
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    query = new URL(url).searchParams;
    return { type: "success", url: `earword://signin?${buildRedirectQuery(query.get("state")!)}` };
  });
  return { request: await provider.authorize(), query };
}

test("the server gets the code, and the nonce that the provider saw", async () => {
  const { request, query } = await authorize((state) => `code=granted&state=${state}`);

  expect(request).toMatchObject({
    code: "granted",
    nonce: query.get("nonce"),
    redirectUri: "earword://signin",
  });
});

test("the provider gets the hash of the verifier that the server gets", async () => {
  const { request, query } = await authorize((state) => `code=granted&state=${state}`);

  const hash = require("node:crypto").createHash("sha256").update(request!.codeVerifier);
  expect(query.get("code_challenge")).toBe(hash.digest("base64url"));
});

test("a redirect with another state is refused", async () => {
  const { request } = await authorize(() => "code=granted&state=other");

  expect(request).toBeNull();
});

test("closing the browser cancels the sign-in", async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await provider.authorize()).toBeNull();
});
