const { version } = require("./package.json");

const APPLICATION_ID = "org.tagtrail.app";
const IMAGE_DIRECTORY = "./src/assets/images";
// The `header` colours of src/theme, which this CommonJS file cannot import.
const LIGHT_BRAND_COLOR = "#1864ab";
const DARK_BRAND_COLOR = "#14304d";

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
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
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
