import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

import { LOOPBACK_ADDRESS } from "../../dev/launcher/network.mjs";
import { allocatePort } from "./allocatePort";

/**
 * Starts an SMTP server on `port`, by default a new one. `url` is a value for EMAIL_URL, and `messages`
 * collects `{recipients, source}` for each accepted email.
 */
export async function startSmtpServer({ port = allocatePort() } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, acceptMessage) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      acceptMessage();
    },
  });
  await once(smtpServer.listen(port, LOOPBACK_ADDRESS), "listening");

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
