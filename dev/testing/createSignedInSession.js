import { createUserSession } from "~/app/createUserSession";

/** Adds `user` to the in-memory `server` and opens their session. `options` go to createUserSession. */
export function createSignedInSession({ server, user, ...options }) {
  const { access_token: accessToken } = server.addUser(user);
  return createUserSession({
    serverUrl: server.url,
    userId: user.id,
    profile: user,
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => accessToken,
    ...options,
  });
}
