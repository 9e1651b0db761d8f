/** A phone with a passcode, whose prompt succeeds at once until `setResult` is called. */
export function createFakeDeviceAuthentication() {
  let hasPasscode = true;
  let result = "succeeded";

  return {
    hasPasscode: async () => hasPasscode,
    authenticateOwner: async () => result,
    openSettings: async () => {},
    setHasPasscode(value) {
      hasPasscode = value;
    },
    setResult(value) {
      result = value;
    },
  };
}
