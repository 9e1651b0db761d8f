import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { Vibration } from "react-native";

// Alternating pauses and pulses. System haptics are too short to notice through a pocket.
const ALERT_PATTERN_MS = [0, 500, 500, 500];

const haptics = {
  signalAlert: () => Vibration.vibrate(ALERT_PATTERN_MS),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  signalError: () => notificationAsync(NotificationFeedbackType.Error),
  signalSelection: () => selectionAsync(),
};

export default haptics;
