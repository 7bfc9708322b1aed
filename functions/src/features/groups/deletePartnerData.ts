import type { CoreServices } from "../../shared/coreServices";
import { deleteQueryResults } from "../../shared/deleteQueryResults";
import { leaveGroup } from "./endMembership";
import { queryUserGroups } from "./groupDocuments";

/** Removes `userId` from every group and deletes their shared documents, nudges and name reports. Idempotent. */
export async function deletePartnerData({ firestore }: Pick<CoreServices, "firestore">, userId: string): Promise<void> {
  const groups = await queryUserGroups(firestore, userId).select().get();
  for (const group of groups.docs) await leaveGroup(firestore, userId, group.id);

  // An interrupted leaveGroup call can leave shared days in a group that no longer lists the user.
  await deleteQueryResults(firestore.collectionGroup("sharedDays").where("userId", "==", userId));
  await deleteQueryResults(firestore.collection("nudges").where("fromUserId", "==", userId));
  await deleteQueryResults(firestore.collection("nudges").where("toUserId", "==", userId));
  await deleteQueryResults(firestore.collection("nameReports").where("reporterId", "==", userId));
  await deleteQueryResults(firestore.collection("nameReports").where("memberId", "==", userId));
}
