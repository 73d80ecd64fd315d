const englishPermissionText = require("./assets/locales/en.json")
const { version } = require("./package.json")

const APPLICATION_ID = "app.hereabouts.memos"
const LANGUAGES = ["en", "de", "es", "fr"]

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Hereabouts",
  slug: "hereabouts",
  scheme: "hereabouts",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map(language => [language, `./assets/locales/${language}.json`])
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
  },
  android: {
    package: APPLICATION_ID,
    // Android would otherwise upload the AsyncStorage database to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-foreground.png",
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: englishPermissionText.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-navigation-bar", { enforceContrast: false }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 192,
        backgroundColor: "#f3f3f6",
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: "#131317" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
}
