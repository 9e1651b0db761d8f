import { getPermissionState } from "./getPermissionState";

test.each([
  ["undetermined", true, "undetermined"],
  ["granted", true, "granted"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("maps status %s with canAskAgain %s to %s", (status, canAskAgain, expected) => {
  expect(getPermissionState({ status, canAskAgain })).toBe(expected);
});
