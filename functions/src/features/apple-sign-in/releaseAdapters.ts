import type { AccountDeletionErrorReason } from "@steadyplate/contracts/accountDeletion";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";

import { readSettings } from "../../shared/readSettings";
import { APPLE_ID_ORIGIN, exchangeAppleCode } from "./exchangeAppleCode";
import type { AppleSignInAdapters } from "./services";

const flagSchema = z.object({ APPLE_SIGN_IN_ENABLED: z.stringbool().default(false) });

const settingsSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string().min(1),
  APPLE_SIGN_IN_TEAM_ID: z.string().min(1),
  APPLE_SIGN_IN_KEY_ID: z.string().min(1),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().includes("PRIVATE KEY"),
  APPLE_SIGN_IN_REDIRECT_URI: z.url({ protocol: /^https$/ }),
});

/** Returns null when Sign in with Apple is disabled. */
export function readAppleSignInSettings(): z.infer<typeof settingsSchema> | null {
  return readSettings(flagSchema).APPLE_SIGN_IN_ENABLED ? readSettings(settingsSchema) : null;
}

export function createAppleSignInAdapters(): AppleSignInAdapters {
  return {
    async exchangeAppleCode(authorizationCode) {
      const settings = readAppleSignInSettings();
      if (settings === null) {
        const reason: AccountDeletionErrorReason = "appleUnavailable";
        throw new HttpsError("failed-precondition", "APPLE_SIGN_IN_ENABLED is not true", { reason });
      }
      const options = {
        apiOrigin: APPLE_ID_ORIGIN,
        clientId: settings.APPLE_SIGN_IN_CLIENT_ID,
        teamId: settings.APPLE_SIGN_IN_TEAM_ID,
        keyId: settings.APPLE_SIGN_IN_KEY_ID,
        privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
        redirectUri: settings.APPLE_SIGN_IN_REDIRECT_URI,
      };
      return exchangeAppleCode(options, authorizationCode);
    },
  };
}
