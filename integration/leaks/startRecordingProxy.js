import { once } from "node:events";
import net from "node:net";

import { LOOPBACK_ADDRESS } from "../../dev/launcher/network.mjs";

/** Starts a TCP proxy to `targetUrl`. `getStreams` returns the bytes of each direction of each connection. */
export async function startRecordingProxy(targetUrl, { defaultPort } = {}) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || defaultPort };
  const chunksBySocket = new Map();

  function forwardBytes(source, destination) {
    const chunks = [];
    chunksBySocket.set(source, chunks);
    source.on("data", (chunk) => chunks.push(chunk));
    source.on("error", () => destination.destroy());
    source.pipe(destination);
  }

  const proxy = net.createServer({ noDelay: true }, (client) => {
    const upstream = net.connect({ ...target, noDelay: true });
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(proxy.listen(0, LOOPBACK_ADDRESS), "listening");
  url.host = `${LOOPBACK_ADDRESS}:${proxy.address().port}`;

  return {
    url: url.href.replace(/\/$/, ""),
    getStreams: () => [...chunksBySocket.values()].map((chunks) => Buffer.concat(chunks)),
    stop() {
      proxy.close();
      for (const socket of chunksBySocket.keys()) socket.destroy();
    },
  };
}
