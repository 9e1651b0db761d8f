import { once } from "node:events";
import http from "node:http";

/**
 * Starts a proxy between phones and `serverUrl`. It drops every request until `setConnected(true)`,
 * and then lists each failed one in `errors`, also those that the app retries successfully.
 */
export async function startLinkProxy(serverUrl) {
  const errors = [];
  let isConnected = false;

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

  const proxy = http.createServer((request, response) =>
    isConnected ? forwardRequest(request, response) : response.destroy(),
  );
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    errors,
    /** Disconnecting also drops the requests in flight, such as a held long poll. */
    setConnected(value) {
      isConnected = value;
      if (!isConnected) proxy.closeAllConnections();
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
