// Compares the permissions that the app config and its plugins declare with an allowlist.
// Permissions in a library's own manifest are merged by Gradle, and are not visible here.
import { exitWithError } from "../dev/launcher/processes.mjs";
import { runExpo } from "./expo.mjs";

const ALLOWED_PERMISSIONS = {
  android: [
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    // expo-audio always declares it. Android grants it without a prompt.
    "android.permission.MODIFY_AUDIO_SETTINGS",
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",
    "android.permission.VIBRATE",
  ],
  ios: [
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    // Expo always applies the plugin of expo-task-manager, which adds it.
    "UIBackgroundModes.fetch",
    "UIBackgroundModes.processing",
  ],
};

function getAndroidPermissions({ manifest }) {
  return manifest["uses-permission"]
    .map((element) => element.$)
    .filter((attributes) => attributes["tools:node"] !== "remove")
    .map((attributes) => attributes["android:name"]);
}

function getIosPermissions({ infoPlist, entitlements }) {
  return [
    ...Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ...(infoPlist.UIBackgroundModes ?? []).map((mode) => `UIBackgroundModes.${mode}`),
    ...Object.keys(entitlements),
  ];
}

function checkPermissions(platform, permissions) {
  const unexpected = permissions.filter((permission) => !ALLOWED_PERMISSIONS[platform].includes(permission));
  if (unexpected.length > 0) {
    exitWithError(
      `The ${platform} app declares ${unexpected.join(", ")}, which ALLOWED_PERMISSIONS does not list.`,
    );
  }
  console.log(`The ${platform} app declares only ${permissions.join(", ")}.`);
}

const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"], { captureOutput: true }));
const { android, ios } = config._internal.modResults;

checkPermissions("android", getAndroidPermissions(android.manifest));
checkPermissions("ios", getIosPermissions(ios));
