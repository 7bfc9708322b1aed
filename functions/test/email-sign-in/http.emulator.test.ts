import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithCustomToken, signOut } from "firebase/auth";

import { createDevReceipt } from "../../dev/contracts";
import { DEV_SMTP_PORT } from "../../dev/smtp/address";
import { startSmtpServer } from "../../dev/smtp/startSmtpServer";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { createEmail, dumpDatabase, getFunctionUrl } from "../accounts/helpers";
import { getWrongCode } from "./setUpEmailSignIn";

const app = initializeApp({ apiKey: "test-key", projectId: process.env.GCLOUD_PROJECT });
const clientAuth = getAuth(app);
connectAuthEmulator(clientAuth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });

const requestId = randomUUID();
const codesByRecipient = new Map();
let smtpServer;

beforeAll(async () => {
  smtpServer = await startSmtpServer(DEV_SMTP_PORT, ({ recipient, code }) => codesByRecipient.set(recipient, code));
});
afterEach(() => signOut(clientAuth));
afterAll(() => Promise.all([smtpServer.stopServer(), deleteApp(app)]));

async function callFunction(functionName, data) {
  const idToken = await clientAuth.currentUser?.getIdToken();
  const response = await fetch(await getFunctionUrl(functionName), {
    method: "POST",
    headers: { "Content-Type": "application/json", ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

async function signInThroughFunction(functionName, data) {
  const { customToken } = await callFunction(functionName, data);
  return (await signInWithCustomToken(clientAuth, customToken)).user;
}

async function signInWithEmail(email) {
  await callFunction("requestEmailCode", { email, requestId });
  return signInThroughFunction("verifyEmailCode", { email, requestId, code: codesByRecipient.get(email) });
}

test("signs in with a code delivered by SMTP", async () => {
  const email = createEmail();
  expect(await signInWithEmail(email)).toMatchObject({ email, emailVerified: true });
});

test("returns the reason and the remaining attempts for a wrong code", async () => {
  const email = createEmail();
  await callFunction("requestEmailCode", { email, requestId });
  const code = getWrongCode(codesByRecipient.get(email));
  await expectErrorReason(callFunction("verifyEmailCode", { email, requestId, code }), "wrongCode", {
    remainingAttemptCount: 4,
  });
});

async function purchaseTrial(expiresAt) {
  const { accountToken } = await callFunction("getStoreAccountToken", {});
  const receipt = createDevReceipt({
    purchaseId: randomUUID(),
    accountToken,
    plan: "month",
    state: "trial",
    expiresAt,
  });
  return callFunction("verifyPurchase", receipt);
}

test("the ID token of a new sign-in can purchase", async () => {
  await signInWithEmail(createEmail());
  const expiresAt = Date.now() + 3_600_000;
  expect(await purchaseTrial(expiresAt)).toMatchObject({ subscription: { status: "trial", expiresAt } });
});

test("the ID token of a new sign-in can delete an account that has a purchase", async () => {
  const { uid } = await signInWithEmail(createEmail());
  await purchaseTrial(Date.now() + 3_600_000);
  await callFunction("deleteAccount", {});
  expect(await dumpDatabase()).not.toContain(uid);
});

test.each([
  ["subscriber", "dev-subscriber", expect.objectContaining({ status: "active", plan: "year" })],
  ["free", "dev-free", null],
])("signs in as the %s test account", async (account, uid, subscription) => {
  const user = await signInThroughFunction("signInTestAccount", { account });
  expect(user).toMatchObject({ uid, email: `${account}@example.com`, emailVerified: true });
  expect(await callFunction("refreshSubscription", {})).toEqual({ subscription });
});

describe("isFirstSignIn", () => {
  async function verifyNewCode(email) {
    await callFunction("requestEmailCode", { email, requestId });
    return callFunction("verifyEmailCode", { email, requestId, code: codesByRecipient.get(email) });
  }

  test("is true when the reply to the first verification was lost", async () => {
    const email = createEmail();
    await verifyNewCode(email);
    expect(await verifyNewCode(email)).toMatchObject({ isFirstSignIn: true });
  });

  test("is false once a phone has signed in", async () => {
    const email = createEmail();
    await signInWithEmail(email);
    expect(await verifyNewCode(email)).toMatchObject({ isFirstSignIn: false });
  });
});
