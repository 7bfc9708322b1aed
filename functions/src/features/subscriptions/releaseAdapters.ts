import { AppStoreServerAPIClient, Environment } from "@apple/app-store-server-library";
import { GoogleAuth } from "google-auth-library";
import * as z from "zod";

import type { Clock } from "../../shared/coreServices";
import { readSettings } from "../../shared/readSettings";
import { type PurchaseVerifier, STORE_TIMEOUT_MS, type SubscriptionAdapters } from "./services";
import { createAppStoreVerifier } from "./stores/createAppStoreVerifier";
import { createGooglePlayVerifier } from "./stores/createGooglePlayVerifier";
import { APPLICATION_ID } from "./stores/products";

const flagsSchema = z.object({
  APP_STORE_ENABLED: z.stringbool().default(false),
  GOOGLE_PLAY_ENABLED: z.stringbool().default(false),
  STORE_TEST_PURCHASES_ENABLED: z.stringbool().default(false),
});

const appStoreSettingsSchema = z.object({
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: z.string().includes("PRIVATE KEY"),
  APP_STORE_ROOT_CERTIFICATES: z
    .string()
    .transform(list => list.split(","))
    .pipe(z.array(z.base64().min(1))),
});

const googlePlaySettingsSchema = z.object({ GOOGLE_PLAY_TOKEN_KEY: z.string().trim().pipe(z.hex().length(64)) });

interface StoreSettings {
  appStore: z.infer<typeof appStoreSettingsSchema> | null;
  googlePlay: z.infer<typeof googlePlaySettingsSchema> | null;
  allowTestPurchases: boolean;
}

/** The settings of a store are required only when that store is enabled. */
export function readStoreSettings(): StoreSettings {
  const flags = readSettings(flagsSchema);
  return {
    appStore: flags.APP_STORE_ENABLED ? readSettings(appStoreSettingsSchema) : null,
    googlePlay: flags.GOOGLE_PLAY_ENABLED ? readSettings(googlePlaySettingsSchema) : null,
    allowTestPurchases: flags.STORE_TEST_PURCHASES_ENABLED,
  };
}

function configureAppStore({ appStore, allowTestPurchases }: StoreSettings): PurchaseVerifier | null {
  if (appStore === null) return null;
  const { APP_STORE_PRIVATE_KEY: privateKey, APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId } = appStore;
  return createAppStoreVerifier({
    environments: allowTestPurchases ? [Environment.PRODUCTION, Environment.SANDBOX] : [Environment.PRODUCTION],
    rootCertificates: appStore.APP_STORE_ROOT_CERTIFICATES.map(certificate => Buffer.from(certificate, "base64")),
    enableOnlineChecks: true,
    appAppleId: appStore.APP_STORE_APP_ID,
    timeoutMs: STORE_TIMEOUT_MS,
    createApiClient: environment =>
      new AppStoreServerAPIClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
  });
}

function configureGooglePlay({ googlePlay, allowTestPurchases }: StoreSettings, clock: Clock): PurchaseVerifier | null {
  if (googlePlay === null) return null;
  return createGooglePlayVerifier({
    apiOrigin: "https://androidpublisher.googleapis.com",
    googleAuth: new GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" }),
    tokenEncryptionKey: Buffer.from(googlePlay.GOOGLE_PLAY_TOKEN_KEY, "hex"),
    allowTestPurchases,
    clock,
  });
}

export function createSubscriptionAdapters(clock: Clock): SubscriptionAdapters {
  // Created on first use and then kept, since they cache revocation checks and access tokens.
  let appStoreVerifier: PurchaseVerifier | null = null;
  let googlePlayVerifier: PurchaseVerifier | null = null;
  return {
    getPurchaseVerifier: store =>
      store === "appStore"
        ? (appStoreVerifier ??= configureAppStore(readStoreSettings()))
        : (googlePlayVerifier ??= configureGooglePlay(readStoreSettings(), clock)),
  };
}
