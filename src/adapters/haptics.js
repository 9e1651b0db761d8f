import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

const haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  signalError: () => notificationAsync(NotificationFeedbackType.Error),
  signalSelection: () => selectionAsync(),
};

export default haptics;
