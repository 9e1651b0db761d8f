import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import Provider from "oidc-provider";

import { LOOPBACK_ADDRESS } from "../../dev/launcher/network.mjs";

/** Starts a provider whose login page accepts any password and returns the login as a verified email. */
export async function startOidcProvider({ redirectUri }) {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const issuer = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  const clientId = "tagtrail";
  const clientSecret = randomUUID();

  const provider = new Provider(issuer, {
    clients: [{ client_id: clientId, client_secret: clientSecret, redirect_uris: [redirectUri] }],
    claims: { email: ["email", "email_verified"] },
    cookies: { keys: [randomUUID()] },
    findAccount: (context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
  });
  // The provider's built-in pages import a font from a CDN.
  provider.use((context, next) => {
    context.set("Content-Security-Policy", "default-src 'self' 'unsafe-inline'");
    return next();
  });
  server.on("request", provider.callback());

  return { issuer, clientId, clientSecret, stopServer: () => server.close().closeAllConnections() };
}
