import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * Starts a proxy between phones and `serverUrl`. It drops every request until `setConnected(true)`,
 * and then lists each failed one in `errors`, also those that the app retries successfully.
 */
export async function startLinkProxy(serverUrl) {
  const errors = [];
  let isConnected = false;
  let interceptor = null;

  function forwardRequest(request, response) {
    const { method, url, headers } = request;
    const addError = (cause) => errors.push(`${method} ${url.split("?")[0]}: ${cause}`);

    function dropResponse(error) {
      addError(error.code);
      response.destroy();
    }

    const upstreamRequest = http.request(serverUrl + url, { method, headers }, (upstreamResponse) => {
      if (upstreamResponse.statusCode >= 400) addError(upstreamResponse.statusCode);
      upstreamResponse.on("error", dropResponse);
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    });
    upstreamRequest.on("error", dropResponse);
    response.on("close", () => {
      // The app cancels reads that it no longer needs, but abandons a write only on a timeout.
      if (!response.writableEnded && method !== "GET") addError("closed before the response");
    });
    request.pipe(upstreamRequest);
  }

  async function interceptRequest(request, response) {
    const { method, url } = request;
    const body = await buffer(request);

    async function getResponse() {
      const headers = { ...request.headers, "accept-encoding": "identity" };
      const [upstream] = await once(http.request(serverUrl + url, { method, headers }).end(body), "response");
      return { status: upstream.statusCode, headers: upstream.headers, body: await buffer(upstream) };
    }

    const result = await (interceptor
      ? interceptor({ method, path: url.split("?")[0], url }, getResponse)
      : getResponse());
    if (result === null) response.destroy();
    else response.writeHead(result.status, result.headers).end(result.body);
  }

  const proxy = http.createServer((request, response) => {
    if (!isConnected) response.destroy();
    else if (interceptor) interceptRequest(request, response).catch((error) => response.destroy(error));
    else forwardRequest(request, response);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    errors,
    /** Disconnecting also drops the requests in flight, such as a held long poll. */
    setConnected(value) {
      isConnected = value;
      if (!isConnected) proxy.closeAllConnections();
    },
    /**
     * `value({method, path, url}, getResponse)` resolves with the `{status, headers, body}` to send, or with
     * null to drop the connection. Only `getResponse` reaches the server. A `value` of null removes it.
     */
    setInterceptor(value) {
      interceptor = value;
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
