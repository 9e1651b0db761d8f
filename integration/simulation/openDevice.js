import { setMaxListeners } from "node:events";

import { createUserSession } from "~/app/createUserSession";
import { createAuthStore } from "~/stores/createAuthStore";

import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { requestAuthorizationCode } from "../../dev/launcher/login.mjs";
import { createDeviceDriver } from "../../dev/testing/createDeviceDriver";
import { createAppProcess } from "./createAppProcess";
import { startFaultyLink } from "./startFaultyLink";

// A session's AbortSignal has a listener per concurrent request. Node warns above 10.
setMaxListeners(30);

/** The session never polls: it syncs when the simulation calls `syncNow`. */
async function createManualSession(options) {
  return { ...(await createUserSession(options)), start() {} };
}

/**
 * Signs `account` in on a device whose `app` is the driver of the running session.
 * The other options are those of `startFaultyLink`.
 */
export async function openDevice({ account, ...linkOptions }) {
  const link = await startFaultyLink(linkOptions);
  const adapters = {
    ...createFakeAdapters(),
    signInBrowser: {
      requestAuthorizationCode: (options) => requestAuthorizationCode({ ...options, account }),
    },
  };
  let runningSync = null;

  const device = {
    name: account.displayName,
    link,
    getViews: () => [...device.app.getRecordsState().recordsById.values()],
    waitForSync: () => runningSync,

    /** Waits only for the previous sync, so that later saves and faults overlap this one. */
    async startSync() {
      await runningSync;
      await device.relaunchIfKilled();
      runningSync = device.app.syncNow();
    },

    async relaunchIfKilled() {
      if (!device.process.isKilled()) return;
      linkOptions.countEvent("appKill");
      await device.process.kill();
      await launchApp((auth) => auth.restoreSession());
    },

    async close() {
      await device.process.kill();
      link.close();
    },
  };

  async function launchApp(openSession) {
    device.process = createAppProcess({ adapters, onKill: () => device.app.session.close() });
    const authStore = createAuthStore({
      adapters: device.process.adapters,
      serverUrl: link.url,
      createUserSession: createManualSession,
    });
    await openSession(authStore.getState());
    const { phase, session, error } = authStore.getState();
    if (!session) throw error ?? new Error(`The app of ${account.username} is in phase ${phase}.`);
    device.app = createDeviceDriver({ adapters, session });
    device.user = device.app.getDirectory().user;
  }

  try {
    await launchApp((auth) => auth.signIn());
  } catch (error) {
    link.close();
    throw error;
  }
  return device;
}
