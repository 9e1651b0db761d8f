import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** The screen stays on while at least one lock is held. */
const keepAwake = {
  acquireLock: (lockId) => activateKeepAwakeAsync(lockId),
  releaseLock: (lockId) => deactivateKeepAwake(lockId),
};

export default keepAwake;
