import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { Linking } from "react-native";

import { getPermissionState } from "./getPermissionState";

const WATCH_OPTIONS = {
  // Lower accuracies rely on Wi-Fi and cell towers, which a scene may lack.
  accuracy: Accuracy.High,
  timeInterval: 30_000,
  // A responder who stands still also needs a recent fix.
  distanceInterval: 0,
  // Android would otherwise interrupt with a dialog whenever location services are off.
  mayShowUserSettingsDialog: false,
};

const location = {
  getPermission: async () => getPermissionState(await getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionState(await requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  /** Calls `onFix` with `{latitude, longitude, accuracy, timestamp}` until the returned function is called. */
  watchPosition(onFix, onError) {
    function handlePosition({ coords: { latitude, longitude, accuracy }, timestamp }) {
      // iOS marks invalid coordinates with a negative accuracy, for which the server refuses the record.
      if (accuracy < 0) return;
      onFix({ latitude, longitude, accuracy, timestamp });
    }

    const pendingSubscription = watchPositionAsync(WATCH_OPTIONS, handlePosition, onError).catch((error) => {
      onError(error);
      return null;
    });
    return async () => (await pendingSubscription)?.remove();
  },
};

export default location;
