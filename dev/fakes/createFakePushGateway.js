/** A PushGateway that emits only the messages that a test scripts, and only once registered. */
export function createFakePushGateway() {
  const listeners = new Set();
  let isRegistered = false;

  function emitMessage(message) {
    if (isRegistered) listeners.forEach((listener) => listener(message));
  }

  return {
    register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage,
  };
}
