import { createStore } from "zustand/vanilla";

import { authenticateUser } from "~/auth/authenticateUser";
import { createTokenProvider } from "~/auth/createTokenProvider";
import { deleteCredentials, loadCredentials, saveCredentials } from "~/auth/credentials";
import { revokeCredentials } from "~/auth/revokeCredentials";
import { loadUnsentTotal, saveUnsentCount } from "~/auth/unsentCounts";
import { eraseUserData } from "~/db/eraseUserData";
import { DataKeyLostError } from "~/db/errors";

const INITIAL_STATE = {
  /** @type {"loading" | "signedOut" | "signingIn" | "signedIn" | "storageError"} */
  phase: "loading",
  session: null,
  /** @type {null | "failed" | "sessionEnded"} */
  signInError: null,
  /** @type {null | "unavailable" | "keyLost"} */
  storageError: null,
  /** The exception that caused `signInError` or `storageError`. */
  error: null,
  unsentCount: 0,
};

/** Opens and closes the user session. Transitions report failures through the state and never reject. */
export function createAuthStore({ adapters, serverUrl, createUserSession }) {
  const { files, keyStore, signInBrowser } = adapters;
  let credentials = null;
  let pendingTransition = null;

  const store = createStore(() => ({
    ...INITIAL_STATE,
    restoreSession: () => runTransition(["loading", "storageError"], restoreSession),
    signIn: () => runTransition(["loading", "signedOut"], signIn),
    signOut: () => runTransition(["signedIn"], signOut),
    eraseUnreadableData: () => runTransition(["storageError"], eraseUnreadableData),
    verifyAccount,
  }));

  function setPhase(phase, details) {
    store.setState({ ...INITIAL_STATE, phase, ...details });
  }

  async function setSignedOutPhase(signInError = null) {
    setPhase("signedOut", { signInError, unsentCount: await loadUnsentTotal(files) });
  }

  /** Starts `transition` from one of `sourcePhases`, unless another transition is still running. */
  async function runTransition(sourcePhases, transition) {
    if (sourcePhases.includes(store.getState().phase)) {
      pendingTransition ??= transition()
        .catch(reportStorageError)
        .finally(() => {
          pendingTransition = null;
        });
    }
    await pendingTransition;
  }

  function reportStorageError(error) {
    if (error instanceof DataKeyLostError) {
      setPhase("storageError", { storageError: "keyLost", unsentCount: error.unsentCount, error });
    } else {
      setPhase("storageError", { storageError: "unavailable", error });
    }
  }

  async function restoreSession() {
    setPhase("loading");
    credentials = await loadCredentials(keyStore);
    if (credentials === null) return setSignedOutPhase();

    const session = await openSession();
    // The cached profile is absent if its row is corrupt, or if the iOS keychain has outlived an uninstall.
    const hasProfile = session.stores.directory.getState().user !== null;
    if (credentials.isErasurePending || !hasProfile) return endSession(session, { erase: true });
    startSession(session);
  }

  async function signIn() {
    const { signInError, unsentCount } = store.getState();
    setPhase("signingIn", { unsentCount });
    let authentication;
    try {
      authentication = await authenticateUser({ signInBrowser, serverUrl });
    } catch (error) {
      return setPhase("signedOut", { signInError: "failed", unsentCount, error });
    }
    if (authentication === null) return setPhase("signedOut", { signInError, unsentCount });

    credentials = authentication.credentials;
    // The session caches the profile first, so that saved credentials can be restored offline.
    const session = await openSession(authentication.profile);
    await closeOnFailure(session, () => saveCredentials(keyStore, credentials));
    startSession(session);
  }

  /**
   * Checks that the signed-in user is present, without replacing the session. Rejects if the sign-in fails.
   * @returns {Promise<"succeeded" | "cancelled" | "otherAccount">}
   */
  async function verifyAccount() {
    const authentication = await authenticateUser({ signInBrowser, serverUrl });
    if (authentication === null) return "cancelled";

    revokeCredentials({ serverUrl, credentials: authentication.credentials });
    return authentication.credentials.userId === credentials.userId ? "succeeded" : "otherAccount";
  }

  function signOut() {
    return endSession(store.getState().session, { erase: true });
  }

  async function eraseUnreadableData() {
    if (store.getState().storageError !== "keyLost") return;
    setPhase("loading");
    await discardCredentials();
    await eraseUserData({ adapters, userId: credentials.userId });
    await saveUnsentCount(files, { userId: credentials.userId, unsentCount: 0 });
    await setSignedOutPhase();
  }

  async function openSession(profile) {
    const session = await createUserSession({
      adapters,
      serverUrl,
      userId: credentials.userId,
      profile,
      ...createTokenProvider({ serverUrl, tokens: credentials }),
      onSessionEnded({ isDeviceRevoked }) {
        // A late response to a closed session must not sign out the next user.
        if (store.getState().session !== session) return;
        // Any other cause can be a server restore, after which this phone may hold the only copy of a record.
        runTransition(["signedIn"], () =>
          endSession(session, { erase: isDeviceRevoked, signInError: "sessionEnded" }),
        );
      },
    });
    return session;
  }

  function startSession(session) {
    session.start();
    setPhase("signedIn", { session });
  }

  async function endSession(session, { erase, signInError = null }) {
    setPhase("loading");
    if (erase) await closeOnFailure(session, markErasurePending);
    const { unsentCount } = await session.close({ erase });
    await discardCredentials();
    await saveUnsentCount(files, { userId: credentials.userId, unsentCount });
    await setSignedOutPhase(signInError);
  }

  /** If the process is killed during the erasure, `restoreSession` finishes it. */
  function markErasurePending() {
    return saveCredentials(keyStore, { ...credentials, isErasurePending: true });
  }

  async function discardCredentials() {
    await deleteCredentials(keyStore);
    // Not awaited: a weak signal must not delay sign-out.
    revokeCredentials({ serverUrl, credentials });
  }

  return store;
}

/** Releases the database of `session`, with its data intact, if `operation` rejects. */
async function closeOnFailure(session, operation) {
  try {
    await operation();
  } catch (error) {
    await session.close({ erase: false });
    throw error;
  }
}
