import { createDeferred } from "./createDeferred";
import { waitForever } from "./interceptors";

/**
 * Simulates one app process on `deviceAdapters`. Once it is killed, none of its storage or network
 * calls starts or returns, so none of its cleanup code runs.
 */
export function createKillSwitch(deviceAdapters) {
  const killed = createDeferred();
  const connections = [];
  let remainingBoundaryCount = Infinity;

  async function passBoundary(name) {
    if (remainingBoundaryCount-- > 0) return;
    killed.resolve(name);
    await waitForever();
  }

  function guardMethods(adapterName, adapter) {
    const guardMethod =
      (methodName) =>
      async (...args) => {
        await passBoundary(`${adapterName}.${methodName}`);
        return adapter[methodName](...args);
      };
    return Object.fromEntries(
      Object.keys(adapter).map((methodName) => [methodName, guardMethod(methodName)]),
    );
  }

  async function openDatabase(name) {
    const connection = await deviceAdapters.database.open(name);
    const guardedConnection = guardMethods("database", connection);
    connections.push(connection);
    return {
      ...guardedConnection,
      async execAsync(sql) {
        await guardedConnection.execAsync(sql);
        if (sql === "COMMIT") await passBoundary("database.committed");
      },
    };
  }

  return {
    adapters: {
      database: { ...deviceAdapters.database, open: openDatabase },
      files: guardMethods("files", deviceAdapters.files),
      keyStore: guardMethods("keyStore", deviceAdapters.keyStore),
    },

    async interceptor({ method }, getResponse) {
      // A concurrent download would change the order of the calls from one run to the next.
      if (method === "GET") return waitForever();
      await passBoundary("network.request");
      const response = await getResponse();
      await passBoundary("network.response");
      return response;
    },

    /** Lets `boundaryCount` boundaries pass, kills the process at the next one, and resolves with its name. */
    killAfter(boundaryCount) {
      remainingBoundaryCount = boundaryCount;
      return killed.promise;
    },

    /** Kills the process if it still runs, and closes its files, so that SQLite discards an open transaction. */
    async endProcess() {
      remainingBoundaryCount = 0;
      await Promise.all(connections.map((connection) => connection.closeAsync()));
    },
  };
}
