import { randomInt } from "node:crypto";

import { AppStoreServerAPIClient, Status } from "@apple/app-store-server-library";
import { millisecondsInWeek } from "date-fns/constants";

import { createAppStoreVerifier } from "../../src/features/subscriptions/stores/createAppStoreVerifier";
import { generateKeyPair } from "../accounts/generateKeyPair";
import { startJsonServer } from "../accounts/startJsonServer";
import { createCertificateAuthority } from "./createCertificateAuthority";

const authority = createCertificateAuthority();

/** Starts a fake of the App Store Server API's Get All Subscription Statuses endpoint. */
export async function startAppStore(clock) {
  const originalTransactionId = String(randomInt(2 ** 47));
  const entries = new Map();
  const server = await startJsonServer(({ url }) => {
    const entry = entries.get(url.match(/^\/inApps\/v1\/subscriptions\/(\d+)$/)?.[1]);
    if (entry === undefined) return [500, { errorCode: 5_000_001 }];
    return [200, { data: [{ subscriptionGroupIdentifier: "1", lastTransactions: [entry] }] }];
  });

  class LocalApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(server.origin + path, { method, body, headers });
    }
  }

  function createVerifier(options) {
    return createAppStoreVerifier({
      environments: ["Production"],
      rootCertificates: [authority.rootCertificate],
      enableOnlineChecks: false,
      appAppleId: 1,
      timeoutMs: 60_000,
      createApiClient: environment =>
        new LocalApiClient(generateKeyPair().privateKey, "key-id", "issuer-id", "com.steadyplate.app", environment),
      ...options,
    });
  }

  /** Sets the store's current state of one purchase, and returns a receipt signed in that state. */
  function setPurchase({ status = Status.ACTIVE, renewalInfo, signPayload = authority.signPayload, ...fields } = {}) {
    const commonFields = {
      originalTransactionId,
      environment: fields.environment ?? "Production",
      signedDate: clock.getTimeMs(),
    };
    const signedTransactionInfo = signPayload({
      ...commonFields,
      bundleId: "com.steadyplate.app",
      productId: "com.steadyplate.app.week",
      type: "Auto-Renewable Subscription",
      expiresDate: clock.getTimeMs() + millisecondsInWeek,
      ...fields,
    });
    const signedRenewalInfo = signPayload({ ...commonFields, autoRenewStatus: 1, ...renewalInfo });
    entries.set(originalTransactionId, { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo });
    return { store: "appStore", receipt: signedTransactionInfo };
  }

  return { ...server, createVerifier, setPurchase, startOutage: () => entries.clear() };
}
