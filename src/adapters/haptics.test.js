import { notificationAsync, selectionAsync } from "expo-haptics";

import haptics from "./haptics";

jest.mock("expo-haptics");

test.each([
  ["signalSuccess", notificationAsync, ["success"]],
  ["signalError", notificationAsync, ["error"]],
  ["signalSelection", selectionAsync, []],
])("%s plays the matching system feedback", async (methodName, nativeFunction, expectedArgs) => {
  await haptics[methodName]();

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArgs);
});
