import { AppState } from "react-native";

import appState from "./appState";

test("listens for changes until it is unsubscribed", () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(AppState, "addEventListener").mockReturnValue(subscription);
  const listener = jest.fn();

  const unsubscribe = appState.subscribe(listener);
  expect(AppState.addEventListener).toHaveBeenCalledWith("change", listener);
  expect(subscription.remove).not.toHaveBeenCalled();

  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
