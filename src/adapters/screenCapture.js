import { randomUUID } from "expo-crypto";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

const screenCapture = {
  /** On Android this sets FLAG_SECURE on the current activity, which also blocks screenshots. */
  hideFromAppSwitcher() {
    if (Platform.OS === "ios") return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // A repeated key is ignored, which would leave a recreated activity unprotected.
    return preventScreenCaptureAsync(randomUUID());
  },
};

export default screenCapture;
