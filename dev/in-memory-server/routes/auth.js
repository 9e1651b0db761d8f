import { createDeviceSession, issueTokens } from "../tokens";

const INVALID_GRANT_RESPONSE = {
  status: 400,
  body: { error: "invalid_grant", error_description: "The grant is invalid or revoked." },
};

export const authRoutes = [
  { method: "POST", path: "/auth/token", isPublic: true, handle: exchangeGrant },
  { method: "POST", path: "/auth/revoke", isPublic: true, handle: revokeSession },
];

function exchangeGrant({ state, body }) {
  return body.grant_type === "refresh_token"
    ? exchangeRefreshToken(state, body.refresh_token)
    : exchangeAuthorizationCode(state, body.code);
}

function exchangeRefreshToken(state, refreshToken) {
  if (!state.userIdsBySessionId.has(refreshToken)) return INVALID_GRANT_RESPONSE;
  return { status: 200, body: issueTokens(state, refreshToken) };
}

function exchangeAuthorizationCode(state, code) {
  const userId = state.userIdsByAuthorizationCode.get(code);
  if (!userId) return INVALID_GRANT_RESPONSE;
  state.userIdsByAuthorizationCode.delete(code);
  return { status: 200, body: createDeviceSession(state, userId) };
}

function revokeSession({ state, body }) {
  state.userIdsBySessionId.delete(body.token);
  return { status: 200 };
}
