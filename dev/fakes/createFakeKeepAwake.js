export function createFakeKeepAwake() {
  const lockIds = new Set();

  return {
    acquireLock: async (lockId) => lockIds.add(lockId),
    releaseLock: async (lockId) => lockIds.delete(lockId),
    isActive: () => lockIds.size > 0,
  };
}
