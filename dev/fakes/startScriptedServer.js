import { readRequest, startHttpServer } from "../in-memory-server/http";

/**
 * Answers the requests with `responses` in order, repeating the last. A response is
 * `{status, headers?, body?}` (a string body is sent unchanged), "reset" or "pending".
 */
export async function startScriptedServer(responses) {
  const requests = [];
  const server = await startHttpServer(async (incomingMessage, serverResponse) => {
    requests.push(await readRequest(incomingMessage));
    const response = responses[requests.length - 1] ?? responses.at(-1);
    if (response === "pending") return;
    if (response === "reset") return serverResponse.destroy();

    const { status, headers, body } = response;
    serverResponse.writeHead(status, headers).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  return { ...server, requests };
}
