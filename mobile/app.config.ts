import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.steadyplate.app";
const CAMERA_PURPOSE = "Steadyplate uses the camera to photograph meals, scan barcodes and take progress photos.";
const WIDGET = { name: "WeightWidget", description: "Today’s weight, trend and streak." };

/** Apple's reason codes for the APIs that React Native, Expo and MMKV call. 1C8F.1 covers the widget's app group. */
const API_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};
/** The data that the server stores, as listed in docs/privacy.md. */
const COLLECTED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  "Health",
  "Fitness",
  "PurchaseHistory",
  "OtherUserContent",
  "CrashData",
];

const config: ExpoConfig = {
  name: "Steadyplate",
  slug: "steadyplate",
  scheme: "steadyplate",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        "Steadyplate adds a photo or timelapse to your library only when you choose to save it.",
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: dataType !== "CrashData",
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#111827" },
    permissions: [
      "android.permission.health.READ_WEIGHT",
      "android.permission.health.WRITE_WEIGHT",
      "android.permission.POST_NOTIFICATIONS",
      // Without this permission, Android 12 and later can delay a reminder.
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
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
        backgroundColor: "#F3F6FC",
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
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#FF6B35" }],
    "expo-background-task",
    [
      "@kingstinct/react-native-healthkit",
      {
        NSHealthShareUsageDescription:
          "Steadyplate reads your weight from other apps and scales to fill mornings you missed.",
        NSHealthUpdateUsageDescription: "Steadyplate saves your weigh-ins to Health.",
        background: false,
      },
    ],
    "react-native-health-connect",
    ["./plugins/withHealthPrivacyLink.ts", { url: "steadyplate://privacy" }],
    // The Health Connect client requires API level 26, and the iOS 27 SDK requires the scene lifecycle.
    ["expo-build-properties", { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    "./plugins/withAndroidBackupRules.ts",
    "./plugins/withWidgetPrivacyManifest.ts",
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: "Weight",
            ios: {
              supportedFamilies: [
                "systemSmall",
                "systemMedium",
                "accessoryCircular",
                "accessoryRectangular",
                "accessoryInline",
              ],
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            ...WIDGET,
            label: "Weight",
            minWidth: "110dp",
            minHeight: "110dp",
            targetCellWidth: 2,
            targetCellHeight: 2,
            // A fixed height keeps the light and dark bitmaps within the memory limit of RemoteViews.
            resizeMode: "horizontal",
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};

export default config;
