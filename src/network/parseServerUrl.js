/** Returns the configured URL without a trailing slash, so that a path can be appended to it. */
export function parseServerUrl(text = "") {
  const serverUrl = text.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/\S+$/.test(serverUrl)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an http or https URL at build time, not "${text}".`);
  }
  return serverUrl;
}
