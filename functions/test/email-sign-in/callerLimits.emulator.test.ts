import { expectErrorReason } from "../accounts/expectErrorReason";
import { createEmail, dumpDatabase } from "../accounts/helpers";
import { runPublicCallable } from "../emulators";
import { getWrongCode, setUpEmailSignIn } from "./setUpEmailSignIn";

const OTHER_IP_ADDRESS = "198.51.100.1";

let signIn;
beforeEach(() => {
  signIn = setUpEmailSignIn();
});

async function requestTenCodes(client, getEmail = () => signIn.email) {
  for (let index = 0; index < 10; index++) {
    await client.requestCode(getEmail(index));
    signIn.services.clock.advanceTime(30_000);
  }
}

async function exhaustLimitsAsOtherCaller() {
  const otherClient = signIn.createClient(OTHER_IP_ADDRESS);
  await requestTenCodes(otherClient);
  for (let index = 0; index < 5; index++) {
    await expectErrorReason(otherClient.verifyCode(getWrongCode(signIn.getLastCode())), "wrongCode");
  }
}

describe("another caller's ten requests and five wrong codes", () => {
  test("do not block a new sign-in", async () => {
    await exhaustLimitsAsOtherCaller();
    await expect(signIn.verifyCode(await signIn.receiveCode())).resolves.toHaveProperty("customToken");
  });

  test("leave an earlier code valid", async () => {
    const code = await signIn.receiveCode();
    await exhaustLimitsAsOtherCaller();
    await expect(signIn.verifyCode(code)).resolves.toHaveProperty("customToken");
  });
});

test("refuses the correct code with another requestId", async () => {
  const code = await signIn.receiveCode();
  await expectErrorReason(signIn.createClient().verifyCode(code), "codeExpired");
});

test("accepts the code after the phone has changed network", async () => {
  const request = { email: signIn.email, requestId: signIn.requestId, code: await signIn.receiveCode() };
  const response = await runPublicCallable(signIn.functions.verifyEmailCode, request, OTHER_IP_ADDRESS);
  expect(response).toHaveProperty("customToken");
});

describe("without a requestId, as in app version 1.0", () => {
  const requestCode = () => runPublicCallable(signIn.functions.requestEmailCode, { email: signIn.email });
  const verifyCode = (code, ipAddress?) =>
    runPublicCallable(signIn.functions.verifyEmailCode, { email: signIn.email, code }, ipAddress);
  beforeEach(requestCode);

  test("accepts the code from the same network", async () => {
    await expect(verifyCode(signIn.getLastCode())).resolves.toHaveProperty("customToken");
  });

  test("refuses the code from another network", async () => {
    await expectErrorReason(verifyCode(signIn.getLastCode(), OTHER_IP_ADDRESS), "codeExpired");
  });

  test("applies the resend delay", async () => {
    await expectErrorReason(requestCode(), "resendTooSoon", { retryAfterSeconds: 30 });
  });
});

test("sends one address at most 30 codes a day across callers", async () => {
  for (const hostNumber of [1, 2, 3]) await requestTenCodes(signIn.createClient(`198.51.100.${hostNumber}`));
  await expectErrorReason(signIn.requestCode(), "dailyLimitReached");
});

test("a new requestId does not skip the delay", async () => {
  await signIn.requestCode();
  await expectErrorReason(signIn.createClient().requestCode(), "tooManyRequests", { retryAfterSeconds: 30 });
});

test.each(["name+1@gmail.com", "n.ame@gmail.com", "name@googlemail.com"])(
  "%s shares the delay of name@gmail.com",
  async alias => {
    await signIn.requestCode("name@gmail.com");
    await expectErrorReason(signIn.requestCode(alias), "tooManyRequests");
  },
);

test("tagged addresses share the daily limit", async () => {
  await requestTenCodes(signIn, index => `name+${index}@example.com`);
  await expectErrorReason(signIn.requestCode("name+10@example.com"), "dailyLimitReached");
});

describe("after 20 emails to different addresses", () => {
  beforeEach(async () => {
    for (let index = 0; index < 20; index++) await signIn.requestCode(createEmail());
  });

  test("refuses that caller for an hour", () =>
    expectErrorReason(signIn.requestCode(), "tooManyRequests", { retryAfterSeconds: 3_600 }));

  test("accepts another caller", () =>
    expect(signIn.createClient(OTHER_IP_ADDRESS).requestCode()).resolves.toEqual({ resendDelaySeconds: 30 }));
});

test("stores no IP address", async () => {
  await signIn.createClient(OTHER_IP_ADDRESS).requestCode();
  expect(await dumpDatabase()).not.toContain(OTHER_IP_ADDRESS);
});
