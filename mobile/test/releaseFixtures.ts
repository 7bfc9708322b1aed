import { openDeviceStorage } from "@/shared/services/openDeviceStorage";

export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-key",
  EXPO_PUBLIC_FIREBASE_APP_ID: "test-app",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-steadyplate",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.invalid",
  EXPO_PUBLIC_APPLE_SERVICES_ID: "com.steadyplate.test",
  EXPO_PUBLIC_OPERATOR_NAME: "Test operator",
  EXPO_PUBLIC_CONTACT_EMAIL: "contact@example.com",
};

/** Stores what a sign-in leaves for the next launch: the last user and Firebase's session. */
export function storeSession(services) {
  const user = services.auth.getCurrentUser();
  const stsTokenManager = { refreshToken: "refresh-token", accessToken: "expired-token", expirationTime: 1 };
  openDeviceStorage(services).writeRecord("currentUser", user);
  services.storageProvider
    .openStorage("firebase-auth")
    .set(
      `firebase:authUser:${RELEASE_SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY}:[DEFAULT]`,
      JSON.stringify({ uid: user.id, email: user.email, emailVerified: true, isAnonymous: false, stsTokenManager }),
    );
}
