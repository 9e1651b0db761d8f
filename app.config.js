const { version } = require("./package.json");

const APPLICATION_ID = "org.tagtrail.app";
const IMAGE_DIRECTORY = "./src/assets/images";
// The `header` colours of src/theme, which this CommonJS file cannot import.
const LIGHT_BRAND_COLOR = "#1864ab";
const DARK_BRAND_COLOR = "#14304d";
const FACE_ID_PURPOSE = "Tagtrail uses Face ID to unlock patient records.";

module.exports = {
  name: "Tagtrail",
  slug: "tagtrail",
  scheme: "tagtrail",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // HTTPS is required, except for a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // iOS asks before the first request to a server on the same network, as at a command post.
      NSLocalNetworkUsageDescription:
        "Tagtrail connects to your organisation's server when it is on this network.",
    },
    icon: {
      light: `${IMAGE_DIRECTORY}/icon.png`,
      dark: `${IMAGE_DIRECTORY}/icon-dark.png`,
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored database is unreadable, because its key never leaves the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      // The foreground is one colour on transparency, so it is also the themed icon's mask.
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: LIGHT_BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      // expo-screen-capture declares it for screenshot detection, which the app does not use.
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    "expo-background-task",
    [
      "expo-camera",
      {
        cameraPermission:
          "Tagtrail uses the camera to scan triage tags and licences, and to add photos to records.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_PURPOSE }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tagtrail adds your location to new records, to show where each patient was found.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // It writes the same Info.plist key as expo-local-authentication, so `false` would delete that key.
    ["expo-secure-store", { faceIDPermission: FACE_ID_PURPOSE }],
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash.png`,
        imageWidth: 112,
        backgroundColor: LIGHT_BRAND_COLOR,
        dark: {
          image: `${IMAGE_DIRECTORY}/splash-dark.png`,
          backgroundColor: DARK_BRAND_COLOR,
        },
      },
    ],
  ],
};
