import { EXPO_ENVIRONMENT, runCommand } from "../dev/launcher/processes.mjs";

/** Runs the Expo CLI on the phone app, configured as for a release. No request goes to the server URL. */
export function runExpo(args, options) {
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: "https://tagtrail.example" };
  return runCommand("expo", args, { env, ...options });
}
