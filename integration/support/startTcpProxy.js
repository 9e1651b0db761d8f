import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

import { LOOPBACK_ADDRESS } from "../../dev/launcher/network.mjs";
import { allocatePort } from "./allocatePort";

/** Starts a loopback proxy to `target`, the options of `net.connect`, so that a test can take it down. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const proxy = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  const port = allocatePort();
  const startListening = () => once(proxy.listen(port, LOOPBACK_ADDRESS), "listening");
  await startListening();

  return {
    /** Returns `serviceUrl` with the proxy's address in place of the target's. */
    rewriteUrl(serviceUrl) {
      const url = new URL(serviceUrl);
      url.hostname = LOOPBACK_ADDRESS;
      url.port = port;
      return url.href;
    },

    /** Cuts the open connections and refuses new ones until `resume`. */
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },

    resume: startListening,
  };
}
