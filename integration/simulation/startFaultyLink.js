import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

const READ_FAULT_WEIGHTS = { none: 94, lostRequest: 3, lostResponse: 3 };
const WRITE_FAULT_WEIGHTS = { none: 70, lostRequest: 8, lostResponse: 12, duplicate: 5, lateDuplicate: 5 };
// Each sync reads these paths, whose responses are constant during a run and are cached to shorten it.
const CONSTANT_PATHS = ["/me", "/facilities", "/units"];

/**
 * Starts a proxy between one device and `serverUrl`. `rewriteRequest` changes each request that reaches
 * the server, and `countEvent` receives the name of each injected fault.
 */
export async function startFaultyLink({ serverUrl, countEvent, rewriteRequest = (request) => request }) {
  const pendingDeliveries = new Set();
  const lateRequests = [];
  const serverErrors = [];
  const cachedResponsesByPath = new Map();
  let random = null;
  let isConnected = true;

  async function forwardRequest(request) {
    const { method, url, headers, body } = rewriteRequest(request);
    if (cachedResponsesByPath.has(url)) return cachedResponsesByPath.get(url);

    const upstreamRequest = http.request(serverUrl + url, { method, headers }).end(body);
    const [response] = await once(upstreamRequest, "response");
    if (response.statusCode >= 500) serverErrors.push(`${method} ${url} returned ${response.statusCode}.`);
    // The proxy writes a new Date header. A cached one would change the device's clock offset.
    delete response.headers.date;
    const result = { status: response.statusCode, headers: response.headers, body: await buffer(response) };
    if (result.status === 200 && CONSTANT_PATHS.includes(url)) cachedResponsesByPath.set(url, result);
    return result;
  }

  /** Resolves with the response that reaches the device, or with null. */
  async function deliverRequest(request) {
    const isWrite = request.method !== "GET";
    const fault = random?.pickWeightedKey(isWrite ? WRITE_FAULT_WEIGHTS : READ_FAULT_WEIGHTS) ?? "none";
    countEvent("request");
    if (fault !== "none") countEvent(fault);
    if (fault === "lostRequest") return null;

    const copies = fault === "duplicate" ? [request, request] : [request];
    const responses = await Promise.all(copies.map(forwardRequest));
    // A late duplicate reaches the server after the device's next write.
    if (isWrite) await Promise.all(lateRequests.splice(0).map(forwardRequest));
    if (fault === "lateDuplicate" && random) lateRequests.push(request);
    return fault === "lostResponse" ? null : responses.at(-1);
  }

  async function answerRequest(request, response) {
    const delivery = deliverRequest(request).catch((error) => {
      serverErrors.push(`${request.method} ${request.url} failed: ${error.message}.`);
      return null;
    });
    pendingDeliveries.add(delivery);
    const result = await delivery;
    pendingDeliveries.delete(delivery);
    if (result) response.writeHead(result.status, result.headers).end(result.body);
    else response.destroy();
  }

  const proxy = http.createServer((request, response) => {
    if (!isConnected) return response.destroy();
    const { method, url, headers } = request;
    const chunks = [];
    request.on("data", (chunk) => chunks.push(chunk));
    request.on("end", () => answerRequest({ method, url, headers, body: Buffer.concat(chunks) }, response));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Returns the server's failures since the last call. No injected fault causes one. */
    takeServerErrors: () => serverErrors.splice(0),

    startFaults(faultRandom) {
      random = faultRandom;
    },

    /** Resolves once the server has answered every request, including those that the device abandoned. */
    async stopFaults() {
      random = null;
      isConnected = true;
      await Promise.all([...pendingDeliveries, ...lateRequests.splice(0).map(forwardRequest)]);
    },

    setConnected(value) {
      if (isConnected && !value) countEvent("partition");
      isConnected = value;
      if (!isConnected) proxy.closeAllConnections();
    },

    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
