import type { StoreReceipt, Subscription } from "@steadyplate/contracts/subscription";

export interface Offer {
  plan: Subscription["plan"];
  /** The price of one period as the store formats it, such as "£39.99". */
  displayPrice: string;
  /** The same price in units of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** False once the store account has used its free week. */
  hasFreeWeek: boolean;
}

/** A `pending` purchase awaits a parent's approval or a delayed payment. */
export type PurchaseStatus = { state: "none" } | { state: "pending" } | { state: "purchased"; receipt: StoreReceipt };

/** The app store's billing. A receipt unlocks nothing until the server has verified it. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  /** Returns no offers when purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  /** Resolves with the state `none` when the user cancels, and rejects when the payment fails. */
  purchasePlan(plan: Offer["plan"], accountToken: string): Promise<PurchaseStatus>;
  /** Synchronizes with the store, which can ask the user to sign in, and returns the status. */
  restorePurchases(): Promise<PurchaseStatus>;
  /** Returns the status of the store account's latest purchase, without a prompt. */
  getStatus(): Promise<PurchaseStatus>;
}
