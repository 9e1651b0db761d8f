import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { SERVER_DIRECTORY } from "../../dev/launcher/processes.mjs";

/** Opens one connection to the database of `env`. `runStatement` resolves with the rows as arrays. */
export function openSqlSession(env) {
  const client = spawn(".venv/bin/python", ["../dev/database/run_statements.py"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ["pipe", "pipe", "inherit"],
  });
  const processExit = once(client, "close");
  const lines = createInterface(client.stdout)[Symbol.asyncIterator]();

  return {
    async runStatement(sql) {
      client.stdin.write(`${JSON.stringify(sql)}\n`);
      const { done, value } = await lines.next();
      if (done) throw new Error(`The statement failed: ${sql}`);
      return JSON.parse(value);
    },

    async close() {
      client.stdin.end();
      await processExit;
    },
  };
}
