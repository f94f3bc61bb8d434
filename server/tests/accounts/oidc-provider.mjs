// A real OpenID provider on loopback, which prints its issuer URL. It signs in the login_hint
// without a form. The logins in ID_TOKEN_FAULTS receive an ID token with that fault.
import { Buffer } from "node:buffer";
import { generateKeyPairSync, randomUUID, sign } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import process from "node:process";

import Provider from "oidc-provider";

const generateKey = () => generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

const ID_TOKEN_FAULTS = {
  "no-fault": {},
  "wrong-issuer": { claims: { iss: "https://issuer.example" } },
  "wrong-audience": { claims: { aud: "another-client" } },
  "no-nonce": { claims: { nonce: undefined } },
  expired: { claims: { iat: 1_700_000_000, exp: 1_700_000_600 } },
  "wrong-signature": { key: generateKey() },
};

function applyFault(idToken, signingKey) {
  const [header, payload] = idToken.split(".");
  const claims = JSON.parse(Buffer.from(payload, "base64url"));
  const fault = ID_TOKEN_FAULTS[claims.sub];
  if (!fault) return idToken;
  const faultyPayload = Buffer.from(JSON.stringify({ ...claims, ...fault.claims }));
  const content = `${header}.${faultyPayload.toString("base64url")}`;
  const signature = sign("sha256", Buffer.from(content), fault.key ?? signingKey);
  return `${content}.${signature.toString("base64url")}`;
}

function createProvider(issuer) {
  const signingKey = generateKey();
  const provider = new Provider(issuer, {
    jwks: { keys: [{ ...signingKey.export({ format: "jwk" }), kid: randomUUID() }] },
    clients: [
      {
        client_id: "earword",
        application_type: "native",
        token_endpoint_auth_method: "none",
        redirect_uris: ["app.earword:/sign-in"],
      },
    ],
    claims: { email: ["email", "email_verified"] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: `${sub}@example.com`, email_verified: sub !== "unverified" }),
    }),
  });
  provider.use(async (context, next) => {
    await next();
    if (context.body?.id_token) {
      context.body.id_token = applyFault(context.body.id_token, signingKey);
    }
  });
  return provider;
}

async function finishInteraction(provider, request, response) {
  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId: params.login_hint, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  await provider.interactionFinished(request, response, {
    login: { accountId: params.login_hint },
    consent: { grantId: await grant.save() },
  });
}

const server = createServer().listen(0, "127.0.0.1");
await once(server, "listening");
const issuer = `http://127.0.0.1:${server.address().port}`;
let provider = createProvider(issuer);

server.on("request", (request, response) => {
  if (request.url === "/rotate-keys") {
    provider = createProvider(issuer);
    response.end();
  } else if (request.url.startsWith("/maintenance/")) {
    response.end("<p>Back soon</p>");
  } else if (request.url.startsWith("/interaction/")) {
    finishInteraction(provider, request, response);
  } else {
    provider.callback()(request, response);
  }
});
process.stdout.write(`issuer=${issuer}\n`);
