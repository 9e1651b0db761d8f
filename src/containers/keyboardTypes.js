import { Platform } from "react-native";

// The iOS numeric keypads have no separators, and Android shows its letter keyboard for the iOS type.
export const DATE_TIME_KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});
