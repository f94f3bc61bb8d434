import type { HttpTransport } from "../adapters";

export function createHttpTransport(apiUrl: string): HttpTransport {
  return {
    apiUrl,
    fetch: (request, options) => fetch(request, options),
    openWebSocket: (url) => new WebSocket(url),
  };
}
