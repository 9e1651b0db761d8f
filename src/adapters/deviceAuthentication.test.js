import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { AppState, Linking, Platform } from "react-native";

import deviceAuthentication from "./deviceAuthentication";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("at security level %s, hasPasscode is %s", async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceAuthentication.hasPasscode()).toBe(expected);
});

test.each([
  [{ success: true }, "succeeded"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "lockout" }, "failed"],
])("maps the response %j to %s", async (response, expected) => {
  authenticateAsync.mockResolvedValue(response);

  expect(await deviceAuthentication.authenticateOwner("Unlock")).toBe(expected);
});

test("prompts without disabling the passcode fallback", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await deviceAuthentication.authenticateOwner("Unlock");

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock", requireConfirmation: false });
});

test("does not prompt in the background", async () => {
  AppState.currentState = "background";

  expect(await deviceAuthentication.authenticateOwner("Unlock")).toBe("cancelled");
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ["android", "sendIntent", ["android.settings.SECURITY_SETTINGS"]],
  ["ios", "openSettings", []],
])("opens the settings on %s with %s", (platform, methodName, expectedArguments) => {
  jest.replaceProperty(Platform, "OS", platform);

  deviceAuthentication.openSettings();

  expect(Linking[methodName]).toHaveBeenCalledWith(...expectedArguments);
});
