import { notificationAsync, selectionAsync } from "expo-haptics";
import { Vibration } from "react-native";

import haptics from "./haptics";

jest.mock("expo-haptics");

test("signalAlert vibrates twice", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation();

  haptics.signalAlert();

  expect(vibrate).toHaveBeenCalledWith([0, 500, 500, 500]);
});

test.each([
  ["signalSuccess", notificationAsync, ["success"]],
  ["signalError", notificationAsync, ["error"]],
  ["signalSelection", selectionAsync, []],
])("%s plays the matching system feedback", async (methodName, nativeFunction, expectedArgs) => {
  await haptics[methodName]();

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArgs);
});
