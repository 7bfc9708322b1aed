import type { CodeRequest } from "@steadyplate/contracts/emailSignIn";
import type { Auth } from "firebase-admin/auth";

import { releaseRateLimit } from "../../shared/rateLimit";
import { findAppleUserId } from "../apple-sign-in";
import { createEmailSignInError } from "./createEmailSignInError";
import { consumeCode } from "./emailCodeStore";
import { getEmailCounters } from "./rateLimits";
import type { EmailSignInServices } from "./services";

/** An unverified user's id is never reused, because that user may not be the owner of `email`. */
async function getOrCreateUserId(auth: Auth, email: string): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser.uid;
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
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function verifyEmailCode(
  services: EmailSignInServices,
  { code, ...request }: CodeRequest & { code: string },
  callerNetwork: string,
): Promise<{ customToken: string }> {
  await consumeCode(services, request, code);
  // A second sign-in, such as the one before account deletion, need not wait for the resend delay.
  const { delayCounters } = getEmailCounters(services, request, callerNetwork);
  await Promise.all(delayCounters.map(counter => releaseRateLimit(services, ...counter)));
  const userId = await getOrCreateUserId(services.auth, request.email);
  return { customToken: await services.auth.createCustomToken(userId) };
}
