import { randomUUID } from "node:crypto";

const ACCESS_TOKEN_LIFETIME_SECONDS = 600;

export function createAuthorizationCode(state, userId) {
  const code = randomUUID();
  state.userIdsByAuthorizationCode.set(code, userId);
  return code;
}

export function createDeviceSession(state, userId) {
  const sessionId = randomUUID();
  state.userIdsBySessionId.set(sessionId, userId);
  return issueTokens(state, sessionId);
}

/** The refresh token is opaque to the app, so it is `sessionId` itself. */
export function issueTokens(state, sessionId) {
  const iat = Math.floor(Date.now() / 1000);
  const accessToken = encodeUnsignedJwt({ iat, exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS, jti: randomUUID() });
  state.sessionIdsByAccessToken.set(accessToken, sessionId);
  return {
    access_token: accessToken,
    refresh_token: sessionId,
    token_type: "Bearer",
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

export function findAuthenticatedUser(state, { authorization = "" }) {
  const sessionId = state.sessionIdsByAccessToken.get(authorization.replace("Bearer ", ""));
  return state.users.get(state.userIdsBySessionId.get(sessionId));
}

function encodeUnsignedJwt(claims) {
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString("base64url");
  return `${encodePart({ alg: "none" })}.${encodePart(claims)}.`;
}
