import { millisecondsInDay } from "date-fns/constants";

import { createAccountDeletionFunctions } from "../../src/features/account-deletion";
import { auth, firestore, runPublicCallable } from "../emulators";
import { setUpAccount } from "./setUpAccount";

let account;
beforeEach(async () => {
  account = await setUpAccount();
});
afterEach(() => jest.restoreAllMocks());

function getStatus() {
  const { getAccountStatus } = createAccountDeletionFunctions(account.services);
  return runPublicCallable(getAccountStatus, { userId: account.userId });
}

test("confirms a deletion to a signed-out caller a year later", async () => {
  await account.deleteAccount();
  account.services.clock.advanceTime(365 * millisecondsInDay);
  expect(await getStatus()).toEqual({ isDeleted: true });
});

test("an existing account is not deleted", async () => {
  expect(await getStatus()).toEqual({ isDeleted: false });
});

test("an account whose deletion failed is not deleted", async () => {
  jest.spyOn(firestore, "recursiveDelete").mockRejectedValueOnce(new Error("Deadline exceeded"));
  await Promise.allSettled([account.deleteAccount()]);
  expect(await getStatus()).toEqual({ isDeleted: false });
});

test("an Auth user that was removed without deleteAccount is not deleted", async () => {
  await auth.deleteUser(account.userId);
  expect(await getStatus()).toEqual({ isDeleted: false });
});
