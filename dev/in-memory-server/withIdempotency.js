import { createErrorResponse } from "./http";

/** Wraps the handler of a write so that a repeated `idempotencyKey` replays its successful response. */
export function withIdempotency(handleWrite) {
  return (context) => {
    const { state, user, idempotencyKey } = context;
    const scopedKey = `${user.id}:${idempotencyKey}`;
    const storedResponse = state.responsesByIdempotencyKey.get(scopedKey);
    if (storedResponse) return storedResponse;
    if (state.mode === "forbidden") return createErrorResponse(403, "permission_denied");

    const response = handleWrite(context);
    if (idempotencyKey && response.status < 300) state.responsesByIdempotencyKey.set(scopedKey, response);
    return response;
  };
}
