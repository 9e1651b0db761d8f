import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { chromium } from "@playwright/test";

import { createLongPollGateway } from "~/sync/push/createLongPollGateway";

import { SERVER_DIRECTORY } from "../../dev/launcher/processes.mjs";
import { findChromium } from "../../e2e/support/browser";
import { createTestDatabase } from "../support/createTestDatabase";
import { openPhone } from "../support/openPhone";
import { openSqlSession } from "../support/openSqlSession";
import { startServer } from "../support/startServer";
import { startSmtpServer } from "../support/startSmtpServer";
import { ACCOUNTS_BY_USERNAME, ORGANISATIONS } from "./participants";
import { startRecordingProxy } from "./startRecordingProxy";

const DEFAULT_REDIS_PORT = 6379;
const WORKER_ARGUMENTS = "--app config worker --pool solo --without-gossip --without-mingle --loglevel info";

/**
 * Starts a server, a Celery worker, an SMTP server and a browser, and records what they exchange.
 * `registerTeardown` receives the function that stops each of them, and each phone.
 */
export async function startDeployment(registerTeardown) {
  const accounts = Object.values(ACCOUNTS_BY_USERNAME);
  const databaseEnv = createTestDatabase({ suiteName: "leaks", organisations: ORGANISATIONS, accounts });
  const sqlSession = await openSqlSession(databaseEnv);
  registerTeardown(sqlSession.close);
  const redisProxy = await startRecordingProxy(databaseEnv.REDIS_URL, { defaultPort: DEFAULT_REDIS_PORT });
  registerTeardown(redisProxy.stop);
  const smtpServer = await startSmtpServer();
  registerTeardown(smtpServer.stop);

  const env = { ...databaseEnv, REDIS_URL: redisProxy.url, EMAIL_URL: smtpServer.url };
  const processOptions = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env, PYTHONUNBUFFERED: "1" } };
  const worker = startWorker(processOptions);
  registerTeardown(worker.stop);
  const server = await startServer(env);
  registerTeardown(server.stop);
  const httpProxy = await startRecordingProxy(server.url);
  registerTeardown(httpProxy.stop);
  const browser = await chromium.launch({ executablePath: findChromium() });
  registerTeardown(() => browser.close());
  const pushSignals = [];
  const socketMessages = [];

  return {
    env,
    server,
    worker,
    httpProxy,
    redisProxy,
    smtpServer,
    pushSignals,
    socketMessages,
    runStatement: sqlSession.runStatement,

    // A synchronous call would block the Redis proxy, which runs on this event loop.
    queueTask: (taskName) =>
      promisify(execFile)(".venv/bin/celery", ["--app", "config", "call", taskName], processOptions),

    async openPhone(username) {
      const phone = await openPhone({ serverUrl: httpProxy.url, account: ACCOUNTS_BY_USERNAME[username] });
      registerTeardown(phone.close);
      phone.adapters.createPushGateway = (options) => createRecordingGateway(options, pushSignals);
      await phone.restartApp();
      return phone;
    },

    /** Resolves with a browser page that shows `path` to `username`. */
    async openPage(username, path) {
      const page = await browser.newPage({ baseURL: httpProxy.url });
      page.on("websocket", (socket) =>
        socket.on("framereceived", ({ payload }) => socketMessages.push(payload)),
      );
      await page.goto(path);
      await page.getByLabel("Username").fill(username);
      await page.getByLabel(/^Password/).fill(ACCOUNTS_BY_USERNAME[username].password);
      await page.getByRole("button", { name: "Sign in", exact: true }).click();
      await page.waitForURL(path);
      return page;
    },
  };
}

function startWorker(processOptions) {
  const workerProcess = spawn(".venv/bin/celery", WORKER_ARGUMENTS.split(" "), processOptions);
  const processExit = once(workerProcess, "close");
  const logChunks = [];
  workerProcess.stdout.on("data", (chunk) => logChunks.push(chunk));
  workerProcess.stderr.on("data", (chunk) => logChunks.push(chunk));

  return {
    readLog: () => Buffer.concat(logChunks).toString(),
    stop() {
      workerProcess.kill("SIGKILL");
      return processExit;
    },
  };
}

/** The production gateway, which also appends each whole response of `/changes` to `pushSignals`. */
function createRecordingGateway({ createApi, ...options }, pushSignals) {
  const createRecordingApi = (...apiArguments) => ({
    async getChanges(query) {
      const changes = await createApi(...apiArguments).getChanges(query);
      pushSignals.push(JSON.stringify(changes));
      return changes;
    },
  });
  return createLongPollGateway({ ...options, createApi: createRecordingApi });
}
