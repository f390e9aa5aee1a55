const { colors } = require("./src/shared/theme/tokens.json");

const APPLICATION_ID = "app.innerleaf";

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function buildConfig({ assetDirectory = "./assets" }) {
  return {
    name: "Innerleaf",
    slug: "innerleaf",
    scheme: "innerleaf",
    version: require("./package.json").version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // AsyncStorage holds all of the health data on iOS.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APPLICATION_ID,
      // Android issues no push token without the Firebase project's google-services.json.
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      // The cache holds health data.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: colors.light.primary,
      },
      blockedPermissions: [
        // NetInfo uses it only for the network's name and signal strength.
        "android.permission.ACCESS_WIFI_STATE",
        // expo-notifications uses it only to restore scheduled local notifications.
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      "expo-router",
      "expo-font",
      "@react-native-community/datetimepicker",
      // From Android 12, device-to-device transfers ignore allowBackup. This plugin's backup rules
      // limit them to shared preferences, which hold no health data.
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: true }],
      [
        "expo-camera",
        {
          cameraPermission: "Innerleaf uses the camera to scan the barcode on your kit.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-notifications",
        { icon: `${assetDirectory}/notification-icon.png`, color: colors.light.accent },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: colors.light.headerStart,
          dark: { backgroundColor: colors.dark.headerStart },
        },
      ],
    ],
  };
};
