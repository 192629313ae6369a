import type { ExpoConfig } from "expo/config";

const LIGHT_BACKGROUND = "#F1F7F2";
const DARK_BACKGROUND = "#0E141B";
const BRAND_COLOR = "#166534";

const config: ExpoConfig = {
  name: "Cloche",
  slug: "cloche",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.cloche.diary", supportsTablet: true },
  android: {
    package: "app.cloche.diary",
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: BRAND_COLOR
    }
  },
  plugins: [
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
        locationWhenInUsePermission:
          "Cloche reads your latitude once to work out daylight hours."
      }
    ]
  ]
};

export default config;
