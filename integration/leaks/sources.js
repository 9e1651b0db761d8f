import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const REQUEST_LINE_PATTERN = /[A-Z]+ \S+ HTTP\/1\.1\r$/gm;
// A browser keeps these in its history or its list of downloads, and a proxy may log them.
const URL_HEADER_PATTERN = /^(location|referer|content-disposition|hx-[\w-]+): .*/gim;

/** Stops the app of `phone`, because a database cannot be exported during a transaction. */
export async function readPhoneStorage(phone) {
  const { database, files, keyStore } = phone.adapters;
  await phone.session.close();
  return {
    databases: database.getNames().map(database.exportFile),
    files: [...files.getAllPaths(), ...(await Promise.all(files.getAllPaths().map(files.readFile)))],
    keyStore: [...keyStore.getKeys(), ...(await Promise.all(keyStore.getKeys().map(keyStore.getItem)))],
  };
}

/** Returns the contents to search, by source name. `snapshots` are results of `readPhoneStorage`. */
export function collectSources(deployment, snapshots) {
  const matchHttpTraffic = (pattern) =>
    deployment.httpProxy.getStreams().flatMap((bytes) => bytes.toString("latin1").match(pattern) ?? []);

  return {
    "phone databases": snapshots.flatMap(({ databases }) => databases),
    "phone files": snapshots.flatMap(({ files }) => files),
    "phone key stores": snapshots.flatMap(({ keyStore }) => keyStore),
    "server log": [deployment.server.readLog()],
    "worker log": [deployment.worker.readLog()],
    "requested URLs": matchHttpTraffic(REQUEST_LINE_PATTERN),
    "redirects and URL headers": matchHttpTraffic(URL_HEADER_PATTERN),
    // Quoted-printable can break a line inside a marker.
    email: deployment.smtpServer.messages.map(({ source }) => source.replaceAll("=\r\n", "")),
    "Redis traffic": deployment.redisProxy.getStreams(),
    "push signals": deployment.pushSignals,
    "console socket messages": deployment.socketMessages,
    "metadata of stored photos": readFiles(deployment.env.MEDIA_ROOT),
  };
}

function readFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .flatMap(({ parentPath, name }) => [name, readFileSync(path.join(parentPath, name))]);
}
