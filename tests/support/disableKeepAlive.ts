/**
 * Loading modules or rendering can block a test's event loop past a server's keep-alive timeout.
 * `fetch` would then send its next request on a socket that the server has closed.
 */
export function disableKeepAlive() {
  const pooledFetch = globalThis.fetch;
  globalThis.fetch = (input, options = {}) => {
    const headers = new Headers(options.headers ?? input.headers);
    headers.set('connection', 'close');
    return pooledFetch(input, { ...options, headers });
  };
}
