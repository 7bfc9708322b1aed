export interface ReleaseSettings {
  firebaseOptions: { apiKey: string; appId: string; projectId: string };
  functionsUrl: string;
  appleServicesId: string;
  operatorName: string;
  contactEmail: string;
}

function requireSetting(variableName: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${variableName} is not set`);
  return value;
}

// Expo inlines a variable only where it is read with dot notation, so each name appears twice.
export function readReleaseSettings(): ReleaseSettings {
  return {
    firebaseOptions: {
      apiKey: requireSetting("EXPO_PUBLIC_FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireSetting("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
      projectId: requireSetting("EXPO_PUBLIC_FIREBASE_PROJECT_ID", process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    },
    functionsUrl: requireSetting("EXPO_PUBLIC_FUNCTIONS_URL", process.env.EXPO_PUBLIC_FUNCTIONS_URL),
    appleServicesId: requireSetting("EXPO_PUBLIC_APPLE_SERVICES_ID", process.env.EXPO_PUBLIC_APPLE_SERVICES_ID),
    operatorName: requireSetting("EXPO_PUBLIC_OPERATOR_NAME", process.env.EXPO_PUBLIC_OPERATOR_NAME),
    contactEmail: requireSetting("EXPO_PUBLIC_CONTACT_EMAIL", process.env.EXPO_PUBLIC_CONTACT_EMAIL),
  };
}
