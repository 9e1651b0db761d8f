import { readFileSync } from "node:fs";

export const DEMO_ACCOUNTS = JSON.parse(readFileSync(new URL("../accounts.json", import.meta.url), "utf8"));

export function getDemoAccount(username) {
  const account = DEMO_ACCOUNTS.find((candidate) => candidate.username === username);
  if (!account) throw new Error(`dev/accounts.json has no username "${username}".`);
  return account;
}
