import { isSubscriptionActive, type StoreReceipt, verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import * as z from "zod";

import { createSubscriptionStore } from "@/entities/subscription";
import type { AccountStores } from "@/shared/account";
import { CloudFunctionError, ConnectionError, type Services } from "@/shared/services";
import type { PurchaseStatus } from "@/shared/services/billing";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const openPurchaseSchema = z
  .union([
    z.object({ state: z.enum(["started", "pending"]) }),
    z.object({ state: z.literal("unverified"), receipt: verifyPurchaseContract.requestSchema }),
  ])
  .nullable();
type OpenPurchase = z.infer<typeof openPurchaseSchema>;

export type VerificationOutcome =
  "subscribed" | "pending" | "unverified" | "notFound" | "invalidReceipt" | "purchaseOwnedByOtherAccount";

/** A purchase from its start until the server accepts or refuses it. It is persisted, so a restart cannot lose it. */
export function createOpenPurchaseStore(storage: RecordStorage): ValueStore<OpenPurchase> {
  return createValueStore(storage, { key: "openPurchase", schema: openPurchaseSchema, defaultValue: null });
}

/** The last receipt that the server accepted or refused. */
export function createLastReceiptStore(storage: RecordStorage): ValueStore<string | null> {
  return createValueStore(storage, { key: "lastReceipt", schema: z.string().nullable(), defaultValue: null });
}

export function isIncomplete(state: string | null | undefined): state is "pending" | "unverified" {
  return state === "pending" || state === "unverified";
}

export function setOpenPurchase(stores: AccountStores, openPurchase: OpenPurchase): void {
  stores.getStore(createOpenPurchaseStore).getState().setValue(openPurchase);
}

async function requestVerification(
  stores: AccountStores,
  { clock, cloudFunctions }: Services,
  receipt: StoreReceipt,
): Promise<VerificationOutcome> {
  try {
    const { subscription } = await cloudFunctions.callFunction(verifyPurchaseContract, receipt);
    stores.getStore(createSubscriptionStore).getState().setValue(subscription);
    return isSubscriptionActive(subscription, clock.getTimeMs()) ? "subscribed" : "notFound";
  } catch (error) {
    if (error instanceof ConnectionError) return "unverified";
    if (!(error instanceof CloudFunctionError)) throw error;
    const { reason } = error.details;
    if (reason === "invalidReceipt" || reason === "purchaseOwnedByOtherAccount") return reason;
    return reason === "purchasePending" ? "pending" : "unverified";
  }
}

async function verifyReceipt(
  stores: AccountStores,
  services: Services,
  receipt: StoreReceipt,
): Promise<VerificationOutcome> {
  // The request carries the current user's ID token, so after a change of account it waits for this one's return.
  if (services.auth.getCurrentUser()?.id !== stores.userId) return "unverified";
  const outcome = await requestVerification(stores, services, receipt);
  if (!isIncomplete(outcome)) stores.getStore(createLastReceiptStore).getState().setValue(receipt.receipt);
  return outcome;
}

/** Sends the receipt of `status` to the server. The purchase stays open after the outcomes `pending` and `unverified`. */
export async function processPurchaseStatus(
  stores: AccountStores,
  services: Services,
  status: PurchaseStatus,
): Promise<VerificationOutcome> {
  let outcome: VerificationOutcome = status.state === "pending" ? "pending" : "notFound";
  if (status.state === "purchased") {
    setOpenPurchase(stores, { state: "unverified", receipt: status.receipt });
    outcome = await verifyReceipt(stores, services, status.receipt);
  }
  if (outcome !== "unverified") setOpenPurchase(stores, outcome === "pending" ? { state: "pending" } : null);
  return outcome;
}

/** Returns null when there is no open purchase to check. */
export async function checkOpenPurchase(
  stores: AccountStores,
  services: Services,
): Promise<VerificationOutcome | null> {
  const openPurchaseStore = stores.getStore(createOpenPurchaseStore);
  const openPurchase = openPurchaseStore.getState().value;
  if (openPurchase === null) return null;

  const status: PurchaseStatus =
    openPurchase.state === "unverified"
      ? { state: "purchased", receipt: openPurchase.receipt }
      : await services.billing.getStatus();
  // A purchase that completed during getStatus is newer than its result.
  if (openPurchaseStore.getState().value !== openPurchase) return null;
  return processPurchaseStatus(stores, services, status);
}

/** Finds a purchase made outside this installation. Google Play refunds one that is unverified for three days. */
export async function verifyUnseenPurchase(stores: AccountStores, services: Services): Promise<void> {
  const subscription = stores.getStore(createSubscriptionStore).getState().value;
  if (isSubscriptionActive(subscription, services.clock.getTimeMs())) return;
  const status = await services.billing.getStatus();
  const lastReceipt = stores.getStore(createLastReceiptStore).getState().value;
  if (status.state === "purchased" && status.receipt.receipt !== lastReceipt) {
    await verifyReceipt(stores, services, status.receipt);
  }
}
