import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import keepAwake from "./keepAwake";

jest.mock("expo-keep-awake");

test.each([
  ["acquireLock", activateKeepAwakeAsync],
  ["releaseLock", deactivateKeepAwake],
])("%s passes the lock id as the tag", async (methodName, nativeFunction) => {
  await keepAwake[methodName]("lock-1");

  expect(nativeFunction).toHaveBeenCalledWith("lock-1");
});
