import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.steadyplate.app";
const CAMERA_PURPOSE = "Steadyplate uses the camera to photograph meals, scan barcodes and take progress photos.";

const config: ExpoConfig = {
  name: "Steadyplate",
  slug: "steadyplate",
  scheme: "steadyplate",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#111827" },
    permissions: ["android.permission.health.READ_WEIGHT", "android.permission.health.WRITE_WEIGHT"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { root: "./app", sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#000000" },
      },
    ],
    ["expo-camera", { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Steadyplate imports only the meal and progress photos that you choose.",
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: "Steadyplate uses Face ID to unlock your progress photos." }],
  ],
};

export default config;
