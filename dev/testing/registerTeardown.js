const teardownCallbacks = [];

afterEach(async () => {
  while (teardownCallbacks.length > 0) await teardownCallbacks.pop()();
});

/** Runs `callback` once the current test's tree is unmounted, in reverse order of registration. */
export function registerTeardown(callback) {
  teardownCallbacks.push(callback);
}
