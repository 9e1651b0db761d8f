import { readFileSync } from "node:fs";
import path from "node:path";

export const DEMO_ACCOUNTS = JSON.parse(
  readFileSync(path.join(import.meta.dirname, "../accounts.json"), "utf8"),
);

export function getDemoAccount(username) {
  const account = DEMO_ACCOUNTS.find((candidate) => candidate.username === username);
  if (!account) throw new Error(`dev/accounts.json has no username "${username}".`);
  return account;
}
