import { rmSync } from "node:fs";
import path from "node:path";

import { LOOPBACK_ADDRESS } from "./network.mjs";
import { exitWithError, runServerTool, SERVER_DIRECTORY } from "./processes.mjs";

const DEFAULT_DATABASE_URL = "postgres:///tagtrail";
const DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0";

/** Returns DATABASE_URL with `nameSuffix` appended to the database name. */
function getDatabaseUrl(nameSuffix) {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!["postgres:", "postgresql:"].includes(url?.protocol) || url.pathname.length <= 1) {
    exitWithError("DATABASE_URL must have the form postgres://user:password@host:port/database.");
  }
  url.pathname += nameSuffix;
  return url.href;
}

/** Returns the environment variables of a local server; its settings default to production. */
export function getServerEnvironment({ host = LOOPBACK_ADDRESS, previewUrl, databaseSuffix = "" } = {}) {
  return {
    DATABASE_URL: getDatabaseUrl(databaseSuffix),
    MEDIA_ROOT: path.join(SERVER_DIRECTORY, "media", `local${encodeURIComponent(databaseSuffix)}`),
    REDIS_URL: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    DJANGO_SETTINGS_MODULE: "config.settings",
    PYTHONPATH: SERVER_DIRECTORY,
    SECRET_KEY: "insecure-development-key-that-protects-only-demo-data",
    ALLOWED_HOSTS: `localhost,${host}`,
    EMAIL_URL: process.env.EMAIL_URL || "consolemail://",
    DEFAULT_FROM_EMAIL: "Tagtrail <no-reply@tagtrail.example>",
    PUBLIC_URL: "https://localhost",
    HTTPS_ONLY: "false",
    // Matches docs/deployment.md, so that the benchmarks measure the production allocator settings.
    MALLOC_ARENA_MAX: "1",
    MALLOC_MMAP_THRESHOLD_: "1048576",
    ...(previewUrl && {
      CORS_ALLOWED_ORIGINS: previewUrl,
      OAUTH_REDIRECT_URIS: `tagtrail://auth,${previewUrl}/auth`,
      // With same-origin, the sign-in popup loses its reference to the preview.
      CROSS_ORIGIN_OPENER_POLICY: "unsafe-none",
    }),
  };
}

/** Creates the database of `env` if it is missing. With `reset`, first drops it and deletes its photos. */
export function createDatabase(env, { reset = false } = {}) {
  runServerTool("python", ["../dev/database/create_database.py", ...(reset ? ["--reset"] : [])], { env });
  if (reset) rmSync(env.MEDIA_ROOT, { recursive: true, force: true });
}

function migrateDatabase(env) {
  runServerTool("python", ["manage.py", "migrate", "--verbosity", "0"], {
    env,
    formatErrorOutput: formatMigrationError,
  });
}

function formatMigrationError(output) {
  const [cause] = output.match(/permission denied for \w+ \w+/) ?? [];
  return cause
    ? `Cannot migrate the database (${cause}). Set DATABASE_URL to a database that the role owns, or to a new one.`
    : output;
}

/** Creates and migrates the database of `env`, and loads the demo data if the database is empty. */
export function prepareDatabase(env, { reset = false } = {}) {
  createDatabase(env, { reset });
  migrateDatabase(env);
  runServerTool("python", ["../dev/database/load_demo_data.py"], { env });
}

/** Returns the Uvicorn command in the format of `concurrently`. */
export function getServerCommand({ env, host = LOOPBACK_ADDRESS, port, extraArguments = "" }) {
  return {
    name: "server",
    command: [
      ".venv/bin/uvicorn config.asgi:application",
      `--host ${host} --port ${port} --timeout-keep-alive 75 --log-level warning`,
      extraArguments,
    ].join(" "),
    cwd: SERVER_DIRECTORY,
    env,
  };
}

/** Returns whether Redis answers, and prints one line if it does not. */
export function checkRedis(env) {
  return (
    runServerTool("python", ["../dev/database/check_redis.py"], { env, captureOutput: true }) === "available"
  );
}

/** Returns the command of a Celery worker with embedded beat, in the format of `concurrently`. */
export function getJobsCommand({ env, serverPort }) {
  return {
    name: "jobs",
    command: [
      ".venv/bin/celery --app config --quiet worker --pool solo --without-gossip --without-mingle",
      // Beat locks its schedule file, so each running server needs its own.
      `--beat --schedule .venv/celerybeat-${serverPort}`,
    ].join(" "),
    cwd: SERVER_DIRECTORY,
    // Celery warns about DEBUG, under which Django retains executed queries.
    env: { ...env, DEBUG: "false" },
  };
}
