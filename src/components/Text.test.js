import { renderAsync, screen } from "@testing-library/react-native";

import { ThemeProvider } from "~/theme";

import Text from "./Text";

test("passes aria-live to Android as a live region", async () => {
  await renderAsync(<Text aria-live="polite">Offline</Text>, { wrapper: ThemeProvider });

  expect(screen.getByText("Offline")).toHaveProp("accessibilityLiveRegion", "polite");
});
