import { onInit } from "firebase-functions/core";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret } from "firebase-functions/params";

import { createFunctions } from "./createFunctions";
import { createReleaseServices } from "./createReleaseServices";
import { readAppleSignInSettings } from "./features/apple-sign-in";
import { readEmailSignInSettings } from "./features/email-sign-in";
import { readStoreSettings } from "./features/subscriptions";

const SECRET_NAMES = [
  "EMAIL_CODE_SECRET",
  "SMTP_PASSWORD",
  "APPLE_SIGN_IN_PRIVATE_KEY",
  "APP_STORE_PRIVATE_KEY",
  "GOOGLE_PLAY_TOKEN_KEY",
  "MEAL_MODEL_API_KEY",
];

/** Applies to each function, and bounds the cost of a flood of requests. */
const MAX_INSTANCE_COUNT = 10;

setGlobalOptions({ maxInstances: MAX_INSTANCE_COUNT, secrets: SECRET_NAMES.map(name => defineSecret(name)) });

// `firebase deploy` loads this module without settings or secrets, so they are validated when an instance starts.
onInit(() => {
  readEmailSignInSettings();
  readAppleSignInSettings();
  readStoreSettings();
});

module.exports = createFunctions(createReleaseServices());
