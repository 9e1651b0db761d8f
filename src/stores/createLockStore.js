import { createStore } from "zustand/vanilla";

import { subscribeToLockTimeout } from "~/auth/lockPolicy";
import { checkPasscodeTrust } from "~/auth/passcodeTrust";

/** The app lock. It lasts as long as the process, because Android can unmount the app and keep its session. */
export function createLockStore({ adapters, authStore }) {
  const { appState, deviceAuthentication } = adapters;

  const store = createStore(() => ({
    isLocked: true,
    isUnlocking: false,
    /** @type {"trusted" | "untrusted" | "missing"} */
    passcodeTrust: "trusted",
    isPasscodeWarningDismissed: false,
    /** @type {null | "failed" | "otherAccount"} */
    unlockError: null,
    /** The exception of the latest failed passcode check or unlock. */
    error: null,
    unlockWithDevice: (promptMessage) => runUnlock(() => verifyDeviceOwner(promptMessage)),
    unlockWithAccount: () => runUnlock(authStore.getState().verifyAccount),
    dismissPasscodeWarning: () => store.setState({ isPasscodeWarningDismissed: true }),
  }));

  async function updatePasscodeTrust() {
    const passcodeTrust = await checkPasscodeTrust(adapters, store.getState());
    store.setState({ passcodeTrust });
    return passcodeTrust;
  }

  function refreshPasscodeTrust() {
    return updatePasscodeTrust().catch((error) => store.setState({ error }));
  }

  async function verifyDeviceOwner(promptMessage) {
    const isTrusted = (await updatePasscodeTrust()) === "trusted";
    return isTrusted ? deviceAuthentication.authenticateOwner(promptMessage) : "cancelled";
  }

  async function runUnlock(verifyUser) {
    if (store.getState().isUnlocking) return;
    store.setState({ isUnlocking: true, unlockError: null, error: null });
    try {
      const result = await verifyUser();
      if (result === "succeeded") await unlockApp();
      else if (result !== "cancelled") store.setState({ unlockError: result });
    } catch (error) {
      store.setState({ unlockError: "failed", error });
    }
    store.setState({ isUnlocking: false });
  }

  function lockApp() {
    store.setState({ isLocked: true, unlockError: null });
  }

  function unlockApp() {
    store.setState({ isLocked: false, isPasscodeWarningDismissed: false });
    return refreshPasscodeTrust();
  }

  // The timeout is checked first, so that a passcode set during a long absence is not trusted.
  subscribeToLockTimeout(appState, lockApp);
  appState.subscribe((state) => {
    if (state === "active" && authStore.getState().session) refreshPasscodeTrust();
  });
  authStore.subscribe(({ session }, previousState) => {
    if (session === previousState.session) return;
    if (previousState.phase === "signingIn") unlockApp();
    else lockApp();
  });

  return store;
}
