import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import screenCapture from "./screenCapture";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test("blurs the iOS snapshot at full intensity", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  screenCapture.hideFromAppSwitcher();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test("secures each Android activity under a new key", () => {
  jest.replaceProperty(Platform, "OS", "android");

  screenCapture.hideFromAppSwitcher();
  screenCapture.hideFromAppSwitcher();

  expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
});
