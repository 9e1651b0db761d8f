import { NavigationContext } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { IsLockedContext } from "./contexts";
import useAnnouncement from "./useAnnouncement";

const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;
const getAnnouncements = () => announceMock.mock.calls.map(([text]) => text);

beforeEach(() => announceMock.mockClear());

test("announces each new text once, on iOS only", () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: "Offline" });

  ["Offline", null, "Not saved"].forEach((text) => rerender(text));

  expect(getAnnouncements()).toEqual(Platform.select({ ios: ["Offline", "Not saved"], android: [] }));
});

test.each([
  ["under the lock", IsLockedContext, true],
  ["on an unfocused route", NavigationContext, { isFocused: () => false }],
])("announces nothing %s", (_description, Context, value) => {
  const wrapper = ({ children }) => <Context value={value}>{children}</Context>;

  renderHook(() => useAnnouncement("T-1001 was diverted"), { wrapper });

  expect(getAnnouncements()).toEqual([]);
});
