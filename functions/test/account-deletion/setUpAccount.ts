import { createAccountDeletionFunctions } from "../../src/features/account-deletion";
import { createAuthUser } from "../accounts/helpers";
import { setUpEmailSignIn } from "../email-sign-in/setUpEmailSignIn";
import { auth, firestore, runCallable } from "../emulators";

/** Creates an account that has one synced record and has just signed in. */
export async function setUpAccount(adapters = {}) {
  const { userId, email } = await createAuthUser();
  const signIn = setUpEmailSignIn(email);
  const services = { ...adapters, ...signIn.services };
  const tokenClaims = { auth_time: services.clock.getTimeMs() / 1_000 };
  const recordReference = firestore.doc(`users/${userId}/records/profile`);
  await recordReference.set({ kind: "profile" });

  return {
    userId,
    email,
    services,
    requestCode: signIn.requestCode,
    deleteAccount: (data = {}) =>
      runCallable(createAccountDeletionFunctions(services).deleteAccount, userId, data, tokenClaims),
    getState: async () => ({
      hasAuthUser: (await auth.getUsers([{ uid: userId }])).users.length > 0,
      hasRecord: (await recordReference.get()).exists,
    }),
  };
}

export const INTACT_STATE = { hasAuthUser: true, hasRecord: true };
export const DELETED_STATE = { hasAuthUser: false, hasRecord: false };
