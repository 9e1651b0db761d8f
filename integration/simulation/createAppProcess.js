/**
 * Wraps the storage of `adapters` for one run of the app. After a kill, the open transaction is rolled
 * back and no call reaches storage, so the app's error handlers cannot clean up. `onKill` runs once.
 */
export function createAppProcess({ adapters, onKill }) {
  const connections = [];
  let remainingCallCount = Infinity;
  let killResult = null;

  function kill() {
    remainingCallCount = 0;
    // Closing the session rejects, because its storage is already unreachable.
    killResult ??= Promise.all(connections.map((connection) => connection.closeAsync())).then(() =>
      Promise.allSettled([onKill()]),
    );
    return killResult;
  }

  function guardMethods(target) {
    const guardMethod =
      (name) =>
      async (...parameters) => {
        if (remainingCallCount-- > 0) return target[name](...parameters);
        kill();
        throw new Error(`The app was killed before ${name}.`);
      };
    return Object.fromEntries(Object.keys(target).map((name) => [name, guardMethod(name)]));
  }

  async function openDatabase(name) {
    const connection = await adapters.database.open(name);
    connections.push(connection);
    return guardMethods(connection);
  }

  return {
    adapters: {
      ...adapters,
      files: guardMethods(adapters.files),
      database: { ...adapters.database, open: openDatabase },
    },
    kill,
    isKilled: () => killResult !== null,

    /** Kills the app after `callCount` more storage calls, or never if it is Infinity. */
    scheduleKill(callCount) {
      if (killResult === null) remainingCallCount = callCount;
    },
  };
}
