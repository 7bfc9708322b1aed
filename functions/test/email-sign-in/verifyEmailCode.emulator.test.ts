import jwt from "jsonwebtoken";

import { expectErrorReason } from "../accounts/expectErrorReason";
import { createAuthUser, createEmail, dumpDatabase } from "../accounts/helpers";
import { auth, createUserId } from "../emulators";
import { getWrongCode, setUpEmailSignIn } from "./setUpEmailSignIn";

const CODE_LIFETIME_MS = 600_000;

async function signInWithEmail(email) {
  const { receiveCode, verifyCode } = setUpEmailSignIn(email);
  const { customToken } = await verifyCode(await receiveCode());
  return jwt.decode(customToken).uid;
}

async function submitWrongCodes({ verifyCode, getLastCode }, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expectErrorReason(verifyCode(getWrongCode(getLastCode())), "wrongCode");
  }
}

test("creates a verified user for a new address", async () => {
  const email = createEmail();
  expect(await auth.getUser(await signInWithEmail(email))).toMatchObject({ email, emailVerified: true });
});

test("returns the existing user for a known address", async () => {
  const { userId, email } = await createAuthUser();
  expect(await signInWithEmail(email)).toBe(userId);
});

test("does not reuse a user that claimed the address without verification", async () => {
  const { uid, email } = await auth.createUser({ email: createEmail(), password: "password" });
  expect(await signInWithEmail(email)).not.toBe(uid);
});

describe("the address of an Apple user", () => {
  async function createAppleUser(emailVerified) {
    const user = { uid: createUserId(), email: createEmail(), emailVerified };
    await auth.importUsers([{ ...user, providerData: [{ providerId: "apple.com", uid: createUserId() }] }]);
    return user;
  }

  test("opens that account when it is verified", async () => {
    const { uid, email } = await createAppleUser(true);
    expect(await signInWithEmail(email)).toBe(uid);
  });

  test("is refused without deleting that account when it is unverified", async () => {
    const { uid, email } = await createAppleUser(false);
    await expectErrorReason(signInWithEmail(email), "appleSignInRequired");
    expect(await auth.getUser(uid)).toMatchObject({ email });
  });
});

test("accepts a code 1 ms before its expiry", async () => {
  const { services, receiveCode, verifyCode } = setUpEmailSignIn();
  const code = await receiveCode();
  services.clock.advanceTime(CODE_LIFETIME_MS - 1);
  await expect(verifyCode(code)).resolves.toHaveProperty("customToken");
});

test("refuses a code after 10 minutes", async () => {
  const { services, receiveCode, verifyCode } = setUpEmailSignIn();
  const code = await receiveCode();
  services.clock.advanceTime(CODE_LIFETIME_MS);
  await expectErrorReason(verifyCode(code), "codeExpired");
});

test("accepts a code once, also in parallel calls", async () => {
  const { receiveCode, verifyCode } = setUpEmailSignIn();
  const code = await receiveCode();
  const results = await Promise.allSettled([verifyCode(code), verifyCode(code), verifyCode(code)]);
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  await expectErrorReason(verifyCode(code), "codeExpired");
});

test("refuses the code of another address", async () => {
  const { receiveCode, verifyCode } = setUpEmailSignIn();
  await expectErrorReason(verifyCode(await receiveCode(), createEmail()), "codeExpired");
});

test("cannot verify a code without the secret that stored it", async () => {
  const { services, receiveCode, verifyCode } = setUpEmailSignIn();
  const code = await receiveCode();
  services.getHmacSecret = () => "other-secret";
  await expectErrorReason(verifyCode(code), "codeExpired");
});

test("accepts the correct code on the fifth attempt", async () => {
  const signIn = setUpEmailSignIn();
  const code = await signIn.receiveCode();
  await submitWrongCodes(signIn, 4);
  await expect(signIn.verifyCode(code)).resolves.toHaveProperty("customToken");
});

test("refuses the correct code on the sixth attempt", async () => {
  const signIn = setUpEmailSignIn();
  const code = await signIn.receiveCode();
  await submitWrongCodes(signIn, 5);
  await expectErrorReason(signIn.verifyCode(code), "tooManyAttempts", { retryAfterSeconds: 600 });
});

test("compares at most 5 of 50 parallel wrong codes", async () => {
  const { receiveCode, verifyCode } = setUpEmailSignIn();
  const wrongCode = getWrongCode(await receiveCode());
  const errors = await Promise.all(Array.from({ length: 50 }, () => verifyCode(wrongCode).catch(error => error)));
  const comparedCount = errors.filter(error => error.details?.reason === "wrongCode").length;
  expect(comparedCount).toBeGreaterThan(0);
  expect(comparedCount).toBeLessThanOrEqual(5);
});

test("keeps the attempt count across a resend", async () => {
  const signIn = setUpEmailSignIn();
  await signIn.requestCode();
  await submitWrongCodes(signIn, 3);
  signIn.services.clock.advanceTime(30_000);
  const code = await signIn.receiveCode();
  await expectErrorReason(signIn.verifyCode(getWrongCode(code)), "wrongCode", { remainingAttemptCount: 1 });
});

async function setUpLockedCode() {
  const signIn = setUpEmailSignIn();
  await signIn.requestCode();
  await submitWrongCodes(signIn, 5);
  return signIn;
}

test("sends no code after five failed attempts before the locked code expires", async () => {
  const signIn = await setUpLockedCode();
  signIn.services.clock.advanceTime(CODE_LIFETIME_MS - 1_000);
  await expectErrorReason(signIn.requestCode(), "tooManyAttempts", { retryAfterSeconds: 1 });
});

test("sends a valid code once the locked code has expired", async () => {
  const signIn = await setUpLockedCode();
  signIn.services.clock.advanceTime(CODE_LIFETIME_MS);
  await expect(signIn.verifyCode(await signIn.receiveCode())).resolves.toHaveProperty("customToken");
});

test("allows a new code immediately after a sign-in", async () => {
  const { receiveCode, requestCode, verifyCode } = setUpEmailSignIn();
  await verifyCode(await receiveCode());
  await expect(requestCode()).resolves.toEqual({ resendDelaySeconds: 30 });
});

test.each(["12345", "1234567", "12345a", 123456])("refuses the malformed code %p", async code => {
  await expectErrorReason(setUpEmailSignIn().verifyCode(code), "invalidRequest");
});

test("neither logs nor stores a wrong code", async () => {
  const signIn = setUpEmailSignIn();
  const code = await signIn.receiveCode();
  await submitWrongCodes(signIn, 1);
  expect(await dumpDatabase()).not.toContain(`"${getWrongCode(code)}"`);
  expect(signIn.services.logger.logError).not.toHaveBeenCalled();
});

test("neither logs nor stores the custom token", async () => {
  const signIn = setUpEmailSignIn();
  const code = await signIn.receiveCode();
  await submitWrongCodes(signIn, 1);
  const { customToken } = await signIn.verifyCode(code);
  expect(await dumpDatabase()).not.toContain(customToken);
  expect(signIn.services.logger.logError).not.toHaveBeenCalled();
});
