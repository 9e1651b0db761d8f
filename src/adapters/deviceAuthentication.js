import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { AppState, Linking, Platform } from "react-native";

const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

const deviceAuthentication = {
  // isEnrolledAsync is false on a phone that has a passcode but no biometrics.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /**
   * Prompts for biometrics, with the passcode as the fallback.
   * @returns {Promise<"succeeded" | "cancelled" | "failed">}
   */
  async authenticateOwner(promptMessage) {
    // iOS also mounts the app when it launches it for the background task, where no prompt can appear.
    if (AppState.currentState === "background") return "cancelled";

    const { success, error } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (success) return "succeeded";
    return CANCELLATION_ERRORS.includes(error) ? "cancelled" : "failed";
  },

  // iOS has no public link to its passcode settings.
  openSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.SECURITY_SETTINGS")
      : Linking.openSettings(),
};

export default deviceAuthentication;
