import { SHARED_DAY_RETENTION_DAYS } from "@steadyplate/contracts/groups";
import { millisecondsInDay } from "date-fns/constants";

import type { CoreServices } from "../../shared/coreServices";
import { deleteQueryResults } from "../../shared/deleteQueryResults";
import { getLocalDate } from "../../shared/getLocalDate";

/** A series of scores reveals weight change, also to a member who joins later. The days' nudges are deleted too. */
export async function deleteExpiredSharedDays({ firestore, clock }: CoreServices): Promise<void> {
  const lastExpiredDate = getLocalDate(clock.getTimeMs() - SHARED_DAY_RETENTION_DAYS * millisecondsInDay, "UTC");
  await deleteQueryResults(firestore.collectionGroup("sharedDays").where("date", "<=", lastExpiredDate));
  await deleteQueryResults(firestore.collection("nudges").where("date", "<=", lastExpiredDate));
}
