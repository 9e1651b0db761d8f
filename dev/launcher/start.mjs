import { parseArgs } from "node:util";

import { DEMO_ACCOUNTS } from "./accounts.mjs";
import { readFreePort, waitForUrl } from "./network.mjs";
import { EXPO_ENVIRONMENT } from "./processes.mjs";
import {
  checkRedis,
  getJobsCommand,
  getServerCommand,
  getServerEnvironment,
  prepareDatabase,
} from "./server.mjs";
import { startServices } from "./services.mjs";

const { values: flags } = parseArgs({ options: { "server-only": { type: "boolean" } } });
const host = process.env.DEV_HOST || undefined;
const serverPort = await readFreePort("SERVER_PORT", host);
const serverUrl = `http://${host ?? "localhost"}:${serverPort}`;

const bundlers = flags["server-only"]
  ? {}
  : { metro: await getMetroService(), preview: await getPreviewService() };
const env = {
  ...getServerEnvironment({ host, previewUrl: bundlers.preview?.url }),
  DEBUG: "true",
  PUBLIC_URL: serverUrl,
};
const server = getServerCommand({ env, host, port: serverPort, extraArguments: "--reload" });

prepareDatabase(env);
const jobs = checkRedis(env) ? [getJobsCommand({ env, serverPort })] : [];
startServices([server, ...jobs, ...Object.values(bundlers)]);

await waitForUrl(`${serverUrl}/health`);
await Promise.all(Object.values(bundlers).map(({ url }) => waitForUrl(`${url}/status`)));
printSummary([{ label: "Server", url: serverUrl }, ...Object.values(bundlers)]);

async function getMetroService() {
  const port = await readFreePort("METRO_PORT", host);
  return {
    name: "metro",
    label: "Development build",
    url: `http://${host ?? "localhost"}:${port}`,
    command: `expo start --dev-client --port ${port} ${host ? "" : "--localhost"}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  };
}

// The preview ignores DEV_HOST: SQLite and PKCE need a secure context, which plain HTTP has only on localhost.
async function getPreviewService() {
  const port = await readFreePort("PREVIEW_PORT");
  return {
    name: "preview",
    label: "Browser preview",
    url: `http://localhost:${port}`,
    command: `expo start dev --web --port ${port} --localhost`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
  };
}

function printSummary(services) {
  const formatRow = (...cells) => `  ${cells.map((cell) => cell.padEnd(22)).join("")}`.trimEnd();

  console.log("\nTagtrail is running. Ctrl-C stops it.\n");
  services.forEach(({ label, url }) => console.log(formatRow(label, url)));
  console.log(`\n${formatRow("Username", "Password", "Organisation")}`);
  DEMO_ACCOUNTS.forEach(({ username, password, organisation }) =>
    console.log(formatRow(username, password, organisation)),
  );
}
