import type { ExpoConfig } from "expo/config";

const LIGHT_BACKGROUND = "#F1F7F2";
const DARK_BACKGROUND = "#0E141B";
const BRAND_COLOR = "#166534";

/** A development build needs the network to reach Metro. Never set this for a release. */
const isDevelopmentBuild = process.env.CLOCHE_DEVELOPMENT_BUILD === "1";

/** Declared by ShortcutBadger, a Maven dependency of expo-notifications. Cloche sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE"
];

const BLOCKED_PERMISSIONS = [
  ...LAUNCHER_BADGE_PERMISSIONS,
  ...(isDevelopmentBuild ? [] : ["android.permission.INTERNET"]),
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE"
];

const cameraPermission = "Cloche uses the camera for diary photos and jar labels.";
const faceIDPermission = "Cloche uses Face ID to unlock your diary.";

const config: ExpoConfig = {
  name: "Cloche",
  slug: "cloche",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.cloche.diary",
    supportsTablet: true,
    // Without this key, the permission prompt asks for the precise location.
    infoPlist: { NSLocationDefaultAccuracyReduced: true }
  },
  android: {
    package: "app.cloche.diary",
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: BRAND_COLOR
    }
  },
  plugins: [
    // Mods run in reverse order, so these two see the other plugins' output.
    "./plugins/withoutPushEntitlement",
    "./plugins/withoutSystemBackup",
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR }
    ],
    // Below API 29 the picker's camera requires the storage permission.
    ["expo-build-properties", { android: { minSdkVersion: 29 } }],
    [
      "expo-camera",
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false }
    ],
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        photosPermission: "Cloche copies the photos you pick into its private vault.",
        microphonePermission: false
      }
    ],
    ["expo-local-authentication", { faceIDPermission }],
    ["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND }
      }
    ],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationWhenInUsePermission:
          "Cloche reads your latitude once to work out daylight hours."
      }
    ],
    "react-native-quick-crypto"
  ]
};

export default config;
