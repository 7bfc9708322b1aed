import { type Firestore, type QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { getGroupReference, readGroup } from "./groupDocuments";
import { joinCodeDocumentSchema } from "./joinCodes";

const PAGE_SIZE = 100;

function clearJoinCode(firestore: Firestore, codeSnapshot: QueryDocumentSnapshot): Promise<void> {
  const { groupId } = joinCodeDocumentSchema.parse(codeSnapshot.data());
  const groupReference = getGroupReference(firestore, groupId);
  return firestore.runTransaction(async transaction => {
    const group = await readGroup(transaction, groupReference);
    // The owner may have renewed the code since the query.
    if (group?.code === codeSnapshot.id) transaction.update(groupReference, { code: null, codeExpiresAt: null });
    transaction.delete(codeSnapshot.ref);
  });
}

/** Frees expired codes for reuse. joinGroup checks expiry itself and does not depend on this. */
export async function clearExpiredJoinCodes({ firestore, clock }: CoreServices): Promise<void> {
  const currentTime = Timestamp.fromMillis(clock.getTimeMs());
  const pageQuery = firestore.collection("joinCodes").where("expiresAt", "<=", currentTime).limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    await Promise.all(page.docs.map(codeSnapshot => clearJoinCode(firestore, codeSnapshot)));
  }
}
