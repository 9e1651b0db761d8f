import { act, screen } from "@testing-library/react-native";

import { LOCK_TIMEOUT_MS } from "~/auth/lockPolicy";

/** Moves the app to the background, and back as if `backgroundDurationMs` had passed. */
export async function resumeApp({ appState }, backgroundDurationMs = 0) {
  await act(async () => {
    const backgroundTime = Date.now() - backgroundDurationMs;
    const clockSpy = jest.spyOn(Date, "now").mockReturnValue(backgroundTime);
    appState.setState("background");
    clockSpy.mockRestore();
    appState.setState("active");
  });
}

/** Resumes the app after the lock timeout. The system prompt ends with `promptResult`. */
export async function lockApp(adapters, promptResult = "cancelled") {
  adapters.deviceAuthentication.setResult(promptResult);
  await resumeApp(adapters, LOCK_TIMEOUT_MS);
  await screen.findByRole("heading", { name: "Locked" });
}
