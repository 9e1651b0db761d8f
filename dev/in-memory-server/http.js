import { once } from "node:events";
import { createServer } from "node:http";
import { URL, URLSearchParams } from "node:url";
import { gunzipSync } from "node:zlib";

/** Listens on a free loopback port. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** Resolves once the whole body has arrived, and never if the client aborts before that. */
export async function readRequest(incomingMessage) {
  const chunks = [];
  incomingMessage.on("data", (chunk) => chunks.push(chunk));
  await new Promise((resolve) => incomingMessage.on("end", resolve));

  const { method, headers, url } = incomingMessage;
  const { pathname, searchParams } = new URL(url, "http://127.0.0.1");
  const body = parseBody(Buffer.concat(chunks), headers);
  return { method, path: pathname, query: Object.fromEntries(searchParams), headers, body };
}

export function writeResponse(serverResponse, { status, body }) {
  const isImage = ArrayBuffer.isView(body);
  const contentType = isImage ? "image/jpeg" : "application/json";
  serverResponse.writeHead(status, { "Cache-Control": "no-store", "Content-Type": contentType });
  serverResponse.end(isImage ? body : JSON.stringify(body));
}

export function createErrorResponse(status, code, details) {
  return { status, body: { code, message: `The request failed with code ${code}.`, ...details } };
}

/** Returns each text field as a string and each file as a Buffer. */
function parseMultipart(bytes, boundary) {
  // latin1 maps each byte to one character, so splitting the string preserves binary content.
  const parts = bytes.toString("latin1").split(`--${boundary}`).slice(1, -1);
  return Object.fromEntries(
    parts.map((part) => {
      const [, name, fileHeaders, content] = part.match(/; name="(\w+)"(.*?)\r\n\r\n(.*)\r\n$/s);
      const value = Buffer.from(content, "latin1");
      return [name, fileHeaders ? value : value.toString()];
    }),
  );
}

function parseBody(bytes, headers) {
  if (bytes.length === 0) return undefined;
  const [, boundary] = headers["content-type"].split("multipart/form-data; boundary=");
  if (boundary) return parseMultipart(bytes, boundary);
  const text = (headers["content-encoding"] === "gzip" ? gunzipSync(bytes) : bytes).toString();
  return headers["content-type"].startsWith("application/json")
    ? JSON.parse(text)
    : Object.fromEntries(new URLSearchParams(text));
}
