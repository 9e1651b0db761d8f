import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { IsLockedContext } from "./contexts";

/** Makes VoiceOver speak `text` when it appears or changes. `aria-live` has an effect only on Android. */
export default function useAnnouncement(text) {
  const navigation = useContext(NavigationContext);
  const isLocked = useContext(IsLockedContext);

  useEffect(() => {
    // The routes under the focused one stay mounted, each with its own banners.
    const isPerceivable = !isLocked && (navigation?.isFocused() ?? true);
    if (Platform.OS === "ios" && text && isPerceivable) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text, isLocked, navigation]);
}
