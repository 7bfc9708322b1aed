import { defineContract } from "@steadyplate/contracts/callable";
import { type StoreReceipt, subscriptionSchema } from "@steadyplate/contracts/subscription";
import * as z from "zod";

const testAccountSchema = z.enum(["subscriber", "free"]);
export type TestAccount = z.infer<typeof testAccountSchema>;

export const TEST_USER_IDS: Record<TestAccount, string> = { subscriber: "dev-subscriber", free: "dev-free" };

export const signInTestAccountContract = defineContract({
  name: "signInTestAccount",
  requestSchema: z.strictObject({ account: testAccountSchema }),
  responseSchema: z.object({ customToken: z.string() }),
});

const DEV_RECEIPT_PREFIX = "dev:";

const devPurchaseSchema = z.object({
  /** Constant across the receipts of one purchase. */
  purchaseId: z.string(),
  accountToken: z.string().optional(),
  plan: subscriptionSchema.shape.plan,
  state: z.enum(["trial", "active", "gracePeriod", "pending", "refunded"]),
  /** Epoch milliseconds. */
  expiresAt: z.number(),
});
type DevPurchase = z.infer<typeof devPurchaseSchema>;

/** Returns a `verifyPurchase` request that only the dev entry's verifier accepts. */
export function createDevReceipt(purchase: DevPurchase): StoreReceipt {
  return { store: "appStore", receipt: DEV_RECEIPT_PREFIX + JSON.stringify(purchase) };
}

export function parseDevReceipt(receipt: string): DevPurchase | null {
  if (!receipt.startsWith(DEV_RECEIPT_PREFIX)) return null;
  return devPurchaseSchema.parse(JSON.parse(receipt.slice(DEV_RECEIPT_PREFIX.length)));
}
