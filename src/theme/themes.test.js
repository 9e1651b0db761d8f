import { hex as getContrastRatio } from "wcag-contrast";

import { DARK_THEME, LIGHT_THEME } from "./themes";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

function listTextPairs({ colors, tones, triage }) {
  const pageTextRoles = ["text", "muted", "primary", "error", "warning", "success"];
  const rolePairs = [
    ["onPrimary", "primary"],
    ["onHeader", "header"],
    ...pageTextRoles.flatMap((role) => [
      [role, "background"],
      [role, "surface"],
    ]),
  ];
  return [
    ...rolePairs.map(([text, fill]) => [`${text} on ${fill}`, { text: colors[text], fill: colors[fill] }]),
    ...Object.entries({ ...tones, ...triage }),
  ];
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("%s theme", (themeName, theme) => {
  test.each(listTextPairs(theme))("%s meets WCAG AA text contrast", (pairName, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test("field outlines meet WCAG AA non-text contrast", () => {
    expect(getContrastRatio(theme.colors.outline, theme.colors.surface)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});
