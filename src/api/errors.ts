/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
    url: string,
  ) {
    super(`Request to ${url} failed with status ${status} and code ${code}`);
  }
}

/** The request timed out, never reached the server, or its response was cut off. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super("Request received no complete response", { cause });
  }
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
