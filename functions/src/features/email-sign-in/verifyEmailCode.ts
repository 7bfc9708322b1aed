import type { Auth } from "firebase-admin/auth";

import { releaseRateLimit } from "../../shared/rateLimit";
import { consumeCode, hashEmail } from "./emailCodeStore";
import { RESEND_LIMIT } from "./rateLimits";
import type { EmailSignInServices } from "./services";

async function getOrCreateUserId(auth: Auth, email: string): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser.uid;
  // Both sign-in methods verify the address. An unverified user claimed it through the Auth REST API, and would
  // keep access to the data of the address's owner if the user id were reused.
  if (existingUser !== undefined) await auth.deleteUser(existingUser.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function verifyEmailCode(
  services: EmailSignInServices,
  email: string,
  code: string,
): Promise<{ customToken: string }> {
  await consumeCode(services, email, code);
  // A second sign-in, such as the one before account deletion, need not wait for the resend delay.
  await releaseRateLimit(services, RESEND_LIMIT, { key: hashEmail(services, email) });
  const userId = await getOrCreateUserId(services.auth, email);
  return { customToken: await services.auth.createCustomToken(userId) };
}
