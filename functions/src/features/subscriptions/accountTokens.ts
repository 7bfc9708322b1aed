import { randomUUID } from "node:crypto";

import type { CollectionReference, Firestore } from "firebase-admin/firestore";

export function getAccountTokenCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("storeAccounts");
}

/** The token is an identifier, not a credential. It exists because Apple accepts only a UUID. */
export function getOrCreateAccountToken(firestore: Firestore, userId: string): Promise<string> {
  const reference = getAccountTokenCollection(firestore).doc(userId);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) return String(snapshot.get("accountToken"));
    const accountToken = randomUUID();
    transaction.create(reference, { accountToken });
    return accountToken;
  });
}

export async function findAccountTokenOwner(
  firestore: Firestore,
  accountToken: string | undefined,
): Promise<string | undefined> {
  if (accountToken === undefined) return undefined;
  const query = getAccountTokenCollection(firestore).where("accountToken", "==", accountToken.toLowerCase());
  return (await query.get()).docs[0]?.id;
}
