export function createFakeHaptics() {
  const signals = [];
  const createRecorder = (signal) => async () => {
    signals.push(signal);
  };

  return {
    signalAlert: createRecorder("alert"),
    signalSuccess: createRecorder("success"),
    signalError: createRecorder("error"),
    signalSelection: createRecorder("selection"),
    signals,
  };
}
