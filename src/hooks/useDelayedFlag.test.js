import { act, renderHook } from "@testing-library/react-native";

import useDelayedFlag from "./useDelayedFlag";

jest.useFakeTimers();

test("is true only after an uninterrupted delay, each time that the flag is set", () => {
  const { result, rerender } = renderHook((isSet) => useDelayedFlag(isSet, 1000), { initialProps: true });
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(true);

  rerender(false);
  rerender(true);
  act(() => jest.advanceTimersByTime(999));
  expect(result.current).toBe(false);
});
