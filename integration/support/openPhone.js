import { setMaxListeners } from "node:events";

import { createUserSession } from "~/app/createUserSession";
import { createAuthStore } from "~/stores/createAuthStore";
import { createLockStore } from "~/stores/createLockStore";
import { createLongPollGateway } from "~/sync/push/createLongPollGateway";

import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { requestAuthorizationCode } from "../../dev/launcher/login.mjs";
import { createDeviceDriver } from "../../dev/testing/createDeviceDriver";
import { startLinkProxy } from "../../dev/testing/startLinkProxy";

// A session's AbortSignal has a listener per poll loop and concurrent request. Node warns above 10.
setMaxListeners(30);

/**
 * Signs `account` in on a phone that has its own link to `serverUrl`. Sign-in, storage, sync and push are
 * the app's production code. The result also has the members of `createDeviceDriver` for its latest session.
 */
export async function openPhone({ serverUrl, account, adapterOverrides }) {
  const link = await startLinkProxy(serverUrl);
  const adapters = {
    ...createFakeAdapters(),
    createPushGateway: createLongPollGateway,
    signInBrowser: {
      requestAuthorizationCode: (options) => requestAuthorizationCode({ ...options, account: phone.account }),
    },
    ...adapterOverrides,
  };

  const phone = {
    account,
    link,

    setConnected(isConnected) {
      link.setConnected(isConnected);
      adapters.connectivity.setConnected(isConnected);
    },

    /** Discards the app's memory and starts it again from the stored credentials and data. */
    async restartApp() {
      await phone.session.close();
      await launchApp((auth) => auth.restoreSession());
    },

    /** Like `restartApp`, but the app can end in any phase. */
    async attemptRestart() {
      await phone.session.close();
      await phone.createStores().restoreSession();
    },

    /** Replaces the app's stores without closing its session, and returns the new authentication state. */
    createStores() {
      const authStore = createAuthStore({ adapters, serverUrl: link.url, createUserSession });
      phone.getAuthState = authStore.getState;
      phone.getLockState = createLockStore({ adapters, authStore }).getState;
      authStore.subscribe(({ session }) => {
        if (!session || session === phone.session) return;
        Object.assign(phone, createDeviceDriver({ adapters, session }));
        phone.startMonitoring(() => {});
      });
      return authStore.getState();
    },

    signIn(nextAccount = phone.account) {
      phone.account = nextAccount;
      return phone.getAuthState().signIn();
    },

    async close() {
      await phone.session.close();
      link.close();
    },
  };

  async function launchApp(openSession) {
    await openSession(phone.createStores());
    const { phase, session, error } = phone.getAuthState();
    if (!session) throw error ?? new Error(`The app of ${account.username} is in phase ${phase}.`);
  }

  phone.setConnected(true);
  try {
    await launchApp((auth) => auth.signIn());
  } catch (error) {
    link.close();
    throw error;
  }
  return phone;
}
