import type { CodeRequest } from "@steadyplate/contracts/emailSignIn";
import type { Auth, UserRecord } from "firebase-admin/auth";

import { releaseRateLimit } from "../../shared/rateLimit";
import { findAppleUserId } from "../apple-sign-in";
import { createEmailSignInError } from "./createEmailSignInError";
import { consumeCode } from "./emailCodeStore";
import { getEmailCounters } from "./rateLimits";
import type { EmailSignInServices } from "./services";

/** An unverified user's id is never reused, because that user may not be the owner of `email`. */
async function getOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser;
  if (existingUser !== undefined) {
    // Apple can report the address of a work or school account as unverified.
    if (findAppleUserId(existingUser) !== undefined) {
      throw createEmailSignInError("failed-precondition", "email belongs to an Apple user and is unverified", {
        reason: "appleSignInRequired",
      });
    }
    // Any other unverified user was created outside the app, through the Auth REST API.
    await auth.deleteUser(existingUser.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

export async function verifyEmailCode(
  services: EmailSignInServices,
  { code, ...request }: CodeRequest & { code: string },
  callerNetwork: string,
): Promise<{ customToken: string; isFirstSignIn: boolean }> {
  await consumeCode(services, request, code);
  // A second sign-in, such as the one before account deletion, need not wait for the resend delay.
  const { delayCounters } = getEmailCounters(services, request, callerNetwork);
  await Promise.all(delayCounters.map(counter => releaseRateLimit(services, ...counter)));
  const { uid, metadata } = await getOrCreateUser(services.auth, request.email);
  // `lastRefreshTime` is null until the user's first ID token is issued.
  return { customToken: await services.auth.createCustomToken(uid), isFirstSignIn: !metadata.lastRefreshTime };
}
