import palette from "open-color/open-color.json";

export const TRIAGE_ICONS = {
  immediate: "alert-octagon",
  delayed: "clock-alert",
  minor: "walk",
  expectant: "hand-heart",
  deceased: "minus-circle",
  none: "help",
};

function createSolidColors(fill, text = palette.white) {
  return { fill, text, border: fill };
}

/** Returns `{fill, text, border}` by triage category. The fills match paper tags in both themes. */
export function createTriageColors({ colors, isDark }) {
  const deceased = createSolidColors("#111418");
  return {
    immediate: createSolidColors(palette.red[9]),
    delayed: createSolidColors(palette.yellow[5], palette.gray[9]),
    minor: createSolidColors("#237a36"),
    expectant: createSolidColors("#687078"),
    deceased: isDark ? { ...deceased, border: colors.outline } : deceased,
    // A grey fill would read as expectant.
    none: { fill: colors.surface, text: colors.muted, border: colors.outline },
  };
}
