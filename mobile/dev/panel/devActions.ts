import { verifyPurchaseContract } from "@steadyplate/contracts/subscription";

import { createAccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";

import {
  createDevReceipt,
  signInTestAccountContract,
  TEST_USER_IDS,
  type TestAccount,
} from "../../../functions/dev/contracts";
import { seedTestPartnersContract } from "../../../functions/dev/partners/seedTestPartnersContract";
import { seedSampleData } from "../sample-data/seedSampleData";
import { seedSamplePhotos } from "../sample-data/seedSamplePhotos";

const SAMPLE_DAY_COUNT = 122;
const YEAR_MS = 365 * 86_400_000;

export async function signInTestAccount(services: Services, account: TestAccount): Promise<void> {
  const { auth, clock, cloudFunctions } = services;
  const isSubscriber = account === "subscriber";
  const { customToken } = await cloudFunctions.callFunction(signInTestAccountContract, { account });
  const stores = createAccountStores(TEST_USER_IDS[account], services);
  seedSampleData(stores, services, {
    dayCount: SAMPLE_DAY_COUNT,
    isSubscriber,
  });
  if (isSubscriber) await seedSamplePhotos(stores, services);
  await auth.signInWithCustomToken(customToken);
  if (isSubscriber) await cloudFunctions.callFunction(seedTestPartnersContract, { timeZone: clock.getTimeZone() });
}

/** The receipt goes through the real function, so the server writes the subscription. */
export async function subscribeCurrentUser({ clock, cloudFunctions, idGenerator }: Services): Promise<void> {
  const expiresAt = clock.getTimeMs() + YEAR_MS;
  const receipt = createDevReceipt({ purchaseId: idGenerator.createId(), plan: "year", state: "active", expiresAt });
  await cloudFunctions.callFunction(verifyPurchaseContract, receipt);
}
