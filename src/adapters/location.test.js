import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

import location from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: "High" },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

test.each([
  ["getPermission", getForegroundPermissionsAsync],
  ["requestPermission", requestForegroundPermissionsAsync],
])("%s resolves with the permission state", async (methodName, nativeFunction) => {
  nativeFunction.mockResolvedValueOnce({ status: "denied", canAskAgain: false });

  expect(await location[methodName]()).toBe("blocked");
});

test("watches at high accuracy without the settings dialog", () => {
  location.watchPosition(jest.fn(), jest.fn());

  const [options] = watchPositionAsync.mock.lastCall;
  expect(options).toMatchObject({ accuracy: "High", mayShowUserSettingsDialog: false });
});

test.each([
  [8, [{ latitude: 30, longitude: -97, accuracy: 8, timestamp: 1000 }]],
  [-1, []],
])("reports a position with accuracy %d as %j", (accuracy, expectedFixes) => {
  const onFix = jest.fn();
  location.watchPosition(onFix, jest.fn());

  const [, handlePosition] = watchPositionAsync.mock.lastCall;
  handlePosition({ coords: { latitude: 30, longitude: -97, accuracy, speed: 1 }, timestamp: 1000 });

  expect(onFix.mock.calls.flat()).toEqual(expectedFixes);
});

test("removes a subscription that is still starting", async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValueOnce(subscription);

  const stopWatch = location.watchPosition(jest.fn(), jest.fn());
  await stopWatch();

  expect(subscription.remove).toHaveBeenCalled();
});

test("reports a watch that fails to start", async () => {
  const error = new Error("Location services are disabled.");
  const onError = jest.fn();
  watchPositionAsync.mockRejectedValueOnce(error);

  const stopWatch = location.watchPosition(jest.fn(), onError);
  await stopWatch();

  expect(onError).toHaveBeenCalledWith(error);
});
