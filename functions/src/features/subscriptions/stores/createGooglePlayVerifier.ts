import axios, { HttpStatusCode } from "axios";
import type { GoogleAuth } from "google-auth-library";

import type { Clock } from "../../../shared/coreServices";
import { createSubscriptionError } from "../createSubscriptionError";
import { type PurchaseVerifier, STORE_TIMEOUT_MS, type StorePurchase } from "../services";
import { parseGooglePlayPurchase } from "./parseGooglePlayPurchase";
import { APPLICATION_ID } from "./products";
import { decryptToken, encryptToken } from "./tokenEncryption";

/** Excludes `/`, `?` and the segment `..`, since the token becomes part of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;
/** A malformed token or one of another app, an unknown token, and a token that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [HttpStatusCode.BadRequest, HttpStatusCode.NotFound, HttpStatusCode.Gone];

interface GooglePlayOptions {
  apiOrigin: string;
  googleAuth: Pick<GoogleAuth, "getAccessToken">;
  /** The 32-byte key that encrypts stored purchase tokens. */
  tokenEncryptionKey: Buffer;
  allowTestPurchases: boolean;
  clock: Clock;
}

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const httpClient = axios.create({
    baseURL: `${options.apiOrigin}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`,
    timeout: STORE_TIMEOUT_MS,
  });

  async function verifyReceipt(token: string): Promise<StorePurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw createSubscriptionError("invalidReceipt", "receipt is not a Google Play purchase token");
    }
    const headers = { Authorization: `Bearer ${await options.googleAuth.getAccessToken()}` };
    // Read before the request, so that a delayed response cannot overwrite a later one.
    const reportedAt = options.clock.getTimeMs();
    const response = await httpClient.get(`/subscriptionsv2/tokens/${token}`, {
      headers,
      validateStatus: status => status === HttpStatusCode.Ok || INVALID_TOKEN_STATUSES.includes(status),
    });
    if (response.status !== HttpStatusCode.Ok) {
      throw createSubscriptionError("invalidReceipt", `Google Play refused receipt with status ${response.status}`);
    }

    const { purchase, productId, isTestPurchase, needsAcknowledgement } = parseGooglePlayPurchase(response.data);
    if (isTestPurchase && !options.allowTestPurchases) {
      throw createSubscriptionError("invalidReceipt", "receipt is a test purchase");
    }
    // Google refunds a purchase that stays unacknowledged for three days.
    if (needsAcknowledgement) {
      await httpClient.post(`/subscriptions/${productId}/tokens/${token}:acknowledge`, {}, { headers });
    }
    return { ...purchase, purchaseId: token, lookupKey: encryptToken(token, options.tokenEncryptionKey), reportedAt };
  }

  return {
    verifyReceipt,
    fetchPurchase: async lookupKey => verifyReceipt(decryptToken(lookupKey, options.tokenEncryptionKey)),
  };
}
