import type { Services } from "@/shared/services";
import type { AppleSignIn } from "@/shared/services/auth";

const USER_ID_KEY = "appleUserId";

/** Gives each device one Apple account, and a dialog in place of Apple's page. */
export function createDevAppleSignIn({
  dialogs,
  idGenerator,
  storageProvider,
}: Pick<Services, "dialogs" | "idGenerator" | "storageProvider">): AppleSignIn {
  const storage = storageProvider.openStorage("dev-apple");
  return {
    requestAuthorization: async () => {
      const appleUserId = storage.getString(USER_ID_KEY) ?? idGenerator.createId();
      storage.set(USER_ID_KEY, appleUserId);
      const email = `apple-${appleUserId.slice(0, 8)}@example.com`;
      const isConfirmed = await dialogs.requestConfirmation({
        title: "Dev Sign in with Apple",
        message: `Continue as ${email}?`,
        confirmLabel: "Continue",
      });
      if (!isConfirmed) return null;
      return {
        // The Auth emulator accepts unsigned JSON claims as an ID token.
        idToken: JSON.stringify({ sub: appleUserId, email, email_verified: true }),
        rawNonce: idGenerator.createId(),
        // The dev functions read an authorization code as the Apple user id.
        authorizationCode: appleUserId,
      };
    },
  };
}
