import { renderAsync, screen } from "@testing-library/react-native";

import { ThemeProvider } from "~/theme";

import Footer from "./Footer";
import ScrollPage from "./ScrollPage";
import Text from "./Text";

test("passes aria-live to Android as a live region", async () => {
  await renderAsync(<Text aria-live="polite">Offline</Text>, { wrapper: ThemeProvider });

  expect(screen.getByText("Offline")).toHaveProp("accessibilityLiveRegion", "polite");
});

test.each([
  [2, "on a page", ScrollPage],
  [1.5, "in a footer", Footer],
])("scales up to %d times %s", async (expectedMultiplier, _description, Parent) => {
  await renderAsync(
    <Parent>
      <Text>Save</Text>
    </Parent>,
    { wrapper: ThemeProvider },
  );

  expect(screen.getByText("Save")).toHaveProp("maxFontSizeMultiplier", expectedMultiplier);
});
