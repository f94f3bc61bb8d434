import createClient, { type Client } from "openapi-fetch";
import { z } from "zod";

import type { HttpTransport } from "@/platform/adapters";

import { ApiError, NetworkError } from "./errors";
import type { paths } from "./schema.generated";

export const REQUEST_TIMEOUT_MS = 30_000;

// A proxy in front of the server can answer with a body that is not an ErrorResponse.
const errorBodySchema = z.object({ code: z.string().nullable() }).catch({ code: null });

export type ApiClient = Client<paths>;

interface Credentials {
  getToken(): string;
  onTokenExpired(): void;
  onAccountDeleted(): void;
  /** Aborts every request when the session closes. */
  signal: AbortSignal;
}

/** A request's `timeoutSignal` option replaces the timeout of REQUEST_TIMEOUT_MS. */
export function createApiClient(http: HttpTransport, credentials?: Credentials): ApiClient {
  const client = createClient<paths>({
    baseUrl: http.apiUrl,
    fetch(request: Request & { timeoutSignal?: AbortSignal }) {
      const timeoutSignal = request.timeoutSignal ?? AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const signals = credentials ? [timeoutSignal, credentials.signal] : [timeoutSignal];
      return http.fetch(request, { signal: AbortSignal.any(signals) });
    },
  });
  client.use({
    onRequest({ request }) {
      if (credentials) request.headers.set("Authorization", buildAuthorization(credentials));
    },
    async onResponse({ request, response, schemaPath }) {
      if (response.ok) return;
      const { code } = errorBodySchema.parse(await response.json().catch(() => null));
      if (response.status === 410 && code === "account_deleted") credentials?.onAccountDeleted();
      // A 401 for a token that was replaced during the request says nothing about the new one.
      if (response.status === 401 && credentials && hasCurrentToken(request, credentials)) {
        credentials.onTokenExpired();
      }
      throw new ApiError(response.status, code, schemaPath);
    },
  });
  return client;
}

/** Resolves to the response body. Rejects only with `ApiError` or `NetworkError`. */
export async function readBody<Body>(pendingResult: Promise<{ data?: Body }>): Promise<Body> {
  try {
    // The middleware throws for every status outside 2xx, so `data` has the declared type.
    return (await pendingResult).data as Body;
  } catch (error) {
    throw error instanceof ApiError ? error : new NetworkError(error);
  }
}

function buildAuthorization(credentials: Credentials): string {
  return `Bearer ${credentials.getToken()}`;
}

function hasCurrentToken(request: Request, credentials: Credentials): boolean {
  return request.headers.get("Authorization") === buildAuthorization(credentials);
}
