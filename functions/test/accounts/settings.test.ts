import { createAppleSignInAdapters, readAppleSignInSettings } from "../../src/features/apple-sign-in";
import { readEmailSignInSettings } from "../../src/features/email-sign-in";
import { createSubscriptionAdapters, readStoreSettings } from "../../src/features/subscriptions";
import { createCertificateAuthority } from "../subscriptions/createCertificateAuthority";
import { generateKeyPair } from "./generateKeyPair";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["EMAIL_CODE_SECRET, EMAIL_FROM, SMTP_HOST", readEmailSignInSettings, { EMAIL_CODE_SECRET: "too short" }],
  ["APP_STORE_APP_ID, APP_STORE_ISSUER_ID", readStoreSettings, { APP_STORE_ENABLED: "true" }],
  ["GOOGLE_PLAY_TOKEN_KEY", readStoreSettings, { GOOGLE_PLAY_ENABLED: "true", GOOGLE_PLAY_TOKEN_KEY: "unused" }],
  ["APPLE_SIGN_IN_CLIENT_ID", readAppleSignInSettings, { APPLE_SIGN_IN_ENABLED: "true" }],
])("names the missing or invalid %s", (variableNames, readFeatureSettings, environment) => {
  jest.replaceProperty(process, "env", environment);
  expect(readFeatureSettings).toThrow(variableNames);
});

test("disabled Apple and Google features need no settings", () => {
  jest.replaceProperty(process, "env", { APP_STORE_ENABLED: "false", APP_STORE_PRIVATE_KEY: "unused" });
  expect(readStoreSettings()).toEqual({ appStore: null, googlePlay: null, allowTestPurchases: false });
  expect(readAppleSignInSettings()).toBeNull();
});

test("the Apple code exchange names the flag that disables it", async () => {
  jest.replaceProperty(process, "env", {});
  await expect(createAppleSignInAdapters().exchangeAppleCode("code")).rejects.toThrow("APPLE_SIGN_IN_ENABLED");
});

test.each([
  [
    "appStore",
    "googlePlay",
    {
      APP_STORE_ENABLED: "true",
      APP_STORE_APP_ID: "1",
      APP_STORE_ISSUER_ID: "issuer-id",
      APP_STORE_KEY_ID: "key-id",
      APP_STORE_PRIVATE_KEY: generateKeyPair().privateKey,
      APP_STORE_ROOT_CERTIFICATES: createCertificateAuthority().rootCertificate.toString("base64"),
    },
  ],
  ["googlePlay", "appStore", { GOOGLE_PLAY_ENABLED: "true", GOOGLE_PLAY_TOKEN_KEY: `${"ab".repeat(32)}\n` }],
])("enables %s without %s", (enabledStore, disabledStore, environment) => {
  jest.replaceProperty(process, "env", environment);
  const { getPurchaseVerifier } = createSubscriptionAdapters({ getTimeMs: Date.now });
  expect(getPurchaseVerifier(enabledStore)).not.toBeNull();
  expect(getPurchaseVerifier(disabledStore)).toBeNull();
});
