import type { FakeAdapters } from "./fakes/fakeAdapters";

/**
 * Lets the server answer the next request to `path`, and holds the response until the returned
 * function is called. With `isAbortable` false, the response outlives an abort, as one that has
 * already arrived does.
 */
export function holdNextResponse(
  { http }: FakeAdapters,
  path: string,
  { isAbortable = true } = {},
) {
  const { fetch } = http;
  let releaseResponse = () => {};
  http.fetch = async (request, options) => {
    if (new URL(request.url).pathname !== path) return fetch(request, options);
    http.fetch = fetch;
    const response = await fetch(request, options);
    return new Promise((resolve, reject) => {
      releaseResponse = () => resolve(response);
      if (!isAbortable) return;
      options.signal?.addEventListener("abort", () => reject(new Error(`${path} was aborted`)));
    });
  };
  return () => releaseResponse();
}
