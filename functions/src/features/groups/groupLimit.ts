import { MAX_GROUPS_PER_USER, MAX_MEMBER_COUNTS } from "@steadyplate/contracts/groups";
import { millisecondsInDay } from "date-fns/constants";
import { type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { queryUserGroups } from "./groupDocuments";
import { createGroupError } from "./groupGuards";

/** Parallel joins contend for the group document, so one join can be aborted once for every other joiner. */
const TRANSACTION_OPTIONS = { maxAttempts: MAX_MEMBER_COUNTS.group };

/**
 * Runs a transaction that adds `userId` to a group. Each one reads and writes the user's lock document,
 * which serializes them, so parallel requests cannot all pass `assertBelowGroupLimit`.
 */
export function runJoinTransaction<Result>(
  { firestore, clock }: CoreServices,
  userId: string,
  addMembership: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const lockReference = firestore.collection("rateLimits").doc(`groupLimitLock_${userId}`);
  return firestore.runTransaction(async transaction => {
    await transaction.get(lockReference);
    const result = await addMembership(transaction);
    transaction.set(lockReference, { userId, expiresAt: Timestamp.fromMillis(clock.getTimeMs() + millisecondsInDay) });
    return result;
  }, TRANSACTION_OPTIONS);
}

/** Call it inside `runJoinTransaction`. The query takes no locks, so it does not block other users' joins. */
export async function assertBelowGroupLimit(firestore: Firestore, userId: string): Promise<void> {
  const { count } = (await queryUserGroups(firestore, userId).count().get()).data();
  if (count >= MAX_GROUPS_PER_USER) {
    throw createGroupError(
      "failed-precondition",
      "tooManyGroups",
      `Caller is in ${count} groups; the limit is ${MAX_GROUPS_PER_USER}`,
    );
  }
}
