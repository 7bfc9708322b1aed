import crypto from "node:crypto";

import { millisecondsInDay } from "date-fns/constants";

import { expectErrorReason } from "../accounts/expectErrorReason";
import { createAuthUser, createEmail, dumpDatabase, dumpLogs } from "../accounts/helpers";
import { setUpEmailSignIn } from "./setUpEmailSignIn";

afterEach(() => jest.restoreAllMocks());

test("takes the code from crypto.randomInt and keeps leading zeros", async () => {
  const randomInt = jest.spyOn(crypto, "randomInt").mockReturnValue(42);
  expect(await setUpEmailSignIn().receiveCode()).toBe("000042");
  expect(randomInt).toHaveBeenCalledWith(1_000_000);
});

test("gives known and unknown addresses the same response", async () => {
  const { requestCode } = setUpEmailSignIn();
  const { email } = await createAuthUser();
  expect(await requestCode(email)).toEqual({ resendDelaySeconds: 30 });
  expect(await requestCode(createEmail())).toEqual({ resendDelaySeconds: 30 });
});

test("refuses a resend before the delay has passed", async () => {
  const { services, requestCode } = setUpEmailSignIn();
  await requestCode();
  services.clock.advanceTime(29_000);
  await expectErrorReason(requestCode(), "resendTooSoon", { retryAfterSeconds: 1 });
});

test("resends once the delay has passed, despite a refused request", async () => {
  const { services, requestCode, sendEmail } = setUpEmailSignIn();
  await requestCode();
  services.clock.advanceTime(29_000);
  await requestCode().catch(() => undefined);
  services.clock.advanceTime(1_000);
  await requestCode();
  expect(sendEmail).toHaveBeenCalledTimes(2);
});

test("applies the resend delay to the same address in another case", async () => {
  const { email, requestCode } = setUpEmailSignIn();
  await requestCode();
  await expectErrorReason(requestCode(` ${email.toUpperCase()} `), "resendTooSoon");
});

test("sends one email for 5 parallel requests", async () => {
  const { requestCode, sendEmail } = setUpEmailSignIn();
  await Promise.allSettled(Array.from({ length: 5 }, () => requestCode()));
  expect(sendEmail).toHaveBeenCalledTimes(1);
});

async function exhaustDailyLimit() {
  const { services, requestCode, sendEmail } = setUpEmailSignIn();
  for (let index = 0; index < 10; index++) {
    await requestCode();
    services.clock.advanceTime(30_000);
  }
  return { services, requestCode, sendEmail };
}

test("refuses every request after the tenth", async () => {
  const { requestCode } = await exhaustDailyLimit();
  await expectErrorReason(requestCode(), "dailyLimitReached");
  await expectErrorReason(requestCode(), "dailyLimitReached");
});

test("sends an 11th code after 24 hours, and none for a refused request", async () => {
  const { services, requestCode, sendEmail } = await exhaustDailyLimit();
  await requestCode().catch(() => undefined);
  services.clock.advanceTime(millisecondsInDay);
  await requestCode();
  expect(sendEmail).toHaveBeenCalledTimes(11);
});

test.each([
  ["two addresses", "first@example.com, second@example.com"],
  ["an injected header", "first@example.com\r\nBcc: second@example.com"],
  ["a display name", "First <first@example.com>"],
  ["an address over 254 characters", `${"a".repeat(250)}@example.com`],
  ["an array", ["first@example.com"]],
])("refuses %s", async (_name, email) => {
  const { requestCode, sendEmail } = setUpEmailSignIn();
  await expectErrorReason(requestCode(email), "invalidRequest");
  expect(sendEmail).not.toHaveBeenCalled();
});

test("stores neither the code, its plain hash nor the address", async () => {
  const { email, receiveCode } = setUpEmailSignIn();
  const code = await receiveCode();
  const databaseDump = await dumpDatabase();
  expect(databaseDump).toContain("codeHash");
  expect(databaseDump).not.toContain(`"${code}"`);
  expect(databaseDump).not.toContain(crypto.createHash("sha256").update(code).digest("hex"));
  expect(databaseDump).not.toContain(email);
});

describe("when delivery fails", () => {
  async function failDelivery({ sendEmail, requestCode }) {
    sendEmail.mockImplementationOnce(async ({ recipient, subject }) => {
      throw Object.assign(new Error(`550 ${recipient}: ${subject}`), { responseCode: 550, rejected: [recipient] });
    });
    await expectErrorReason(requestCode(), "deliveryFailed");
  }

  test("allows an immediate retry", async () => {
    const signIn = setUpEmailSignIn();
    await failDelivery(signIn);
    await expect(signIn.requestCode()).resolves.toEqual({ resendDelaySeconds: 30 });
  });

  test("keeps the previous code valid", async () => {
    const signIn = setUpEmailSignIn();
    const code = await signIn.receiveCode();
    signIn.services.clock.advanceTime(30_000);
    await failDelivery(signIn);
    await expect(signIn.verifyCode(code)).resolves.toHaveProperty("customToken");
  });

  test("logs the SMTP status without the code or the address", async () => {
    const signIn = setUpEmailSignIn();
    await failDelivery(signIn);
    const logDump = dumpLogs(signIn.services);
    expect(logDump).toContain('"responseCode":550');
    expect(logDump).not.toContain(signIn.getLastCode());
    expect(logDump).not.toContain(signIn.email);
  });
});
