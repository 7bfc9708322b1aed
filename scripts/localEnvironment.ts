/** Stops Expo, firebase-tools and the Google libraries from contacting outside hosts. */
export const OFFLINE_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

export const FIREBASE_OPTIONS = "--config firebase.dev.json --project demo-steadyplate --only auth,firestore,functions";
