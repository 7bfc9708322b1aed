import { addYears } from "date-fns/addYears";
import { Timestamp } from "firebase-admin/firestore";

import type { CoreServices } from "../../src/shared/coreServices";
import { type Callable, createPublicCallable } from "../../src/shared/createCallable";
import { signInTestAccountContract, TEST_USER_IDS, type TestAccount } from "../contracts";

/** Creates the Auth user of `account` if it is absent, and resets its subscription to match the account's name. */
async function signInTestAccount(
  { auth, firestore, clock }: CoreServices,
  account: TestAccount,
): Promise<{ customToken: string }> {
  const uid = TEST_USER_IDS[account];
  const { notFound } = await auth.getUsers([{ uid }]);
  // Unlike createUser, importUsers does not throw when a parallel call has created the user first.
  if (notFound.length > 0) await auth.importUsers([{ uid, email: `${account}@example.com`, emailVerified: true }]);

  const subscriptionReference = firestore.collection("subscriptions").doc(uid);
  if (account === "subscriber") {
    const expiresAt = Timestamp.fromDate(addYears(clock.getTimeMs(), 1));
    await subscriptionReference.set({ status: "active", plan: "year", renewal: "automatic", expiresAt });
  } else {
    await subscriptionReference.delete();
  }
  return { customToken: await auth.createCustomToken(uid) };
}

export function createTestAccountFunctions(services: CoreServices): Record<string, Callable<unknown>> {
  return {
    [signInTestAccountContract.name]: createPublicCallable({
      contract: signInTestAccountContract,
      logger: services.logger,
      handleRequest: ({ account }) => signInTestAccount(services, account),
    }),
  };
}
