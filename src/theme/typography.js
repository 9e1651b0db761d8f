// Android ignores fontWeight for a font loaded from assets, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: "OpenSans-Regular",
  semibold: "OpenSans-SemiBold",
  bold: "OpenSans-Bold",
};

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require("../assets/fonts/OpenSans-Regular.ttf"),
  [FONT_FAMILIES.semibold]: require("../assets/fonts/OpenSans-SemiBold.ttf"),
  [FONT_FAMILIES.bold]: require("../assets/fonts/OpenSans-Bold.ttf"),
  // The icon package would load its font on first use, and draw blank icons until then.
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 46, fontFamily: FONT_FAMILIES.bold },
  headline: { fontSize: 22, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.bold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
};

/** Upper bound of the font scale for text inside a control of fixed width. */
export const COMPACT_FONT_SCALE = 1.3;

/** Upper bound of the font scale in a footer. At 2, a notice and a button would cover most of the screen. */
export const FOOTER_FONT_SCALE = 1.5;
