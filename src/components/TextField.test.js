import { renderAsync, screen } from "@testing-library/react-native";

import { ThemeProvider } from "~/theme";

import Footer from "./Footer";
import ScrollPage from "./ScrollPage";
import TextField from "./TextField";

test.each([
  [2, "on a page", ScrollPage, undefined],
  [1.5, "in a footer", Footer, undefined],
  [1.2, "with that maxFontSizeMultiplier", ScrollPage, 1.2],
])(
  "scales the typed text up to %d times %s",
  async (expectedMultiplier, _description, Parent, multiplier) => {
    await renderAsync(
      <Parent>
        <TextField label="Caption" value="ECG" maxFontSizeMultiplier={multiplier} />
      </Parent>,
      { wrapper: ThemeProvider },
    );

    expect(screen.getByDisplayValue("ECG")).toHaveProp("maxFontSizeMultiplier", expectedMultiplier);
  },
);
