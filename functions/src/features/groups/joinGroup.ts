import {
  type GroupDocument,
  groupDocumentSchema,
  type GroupErrorReason,
  type GroupKey,
  type JoinGroupRequest,
  MAX_MEMBER_COUNTS,
} from "@steadyplate/contracts/groups";
import { millisecondsInHour } from "date-fns/constants";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { HttpsError } from "firebase-functions/https";

import type { CoreServices } from "../../shared/coreServices";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { consumeRateLimit, type RateLimit, releaseRateLimit } from "../../shared/rateLimit";
import { createMembershipData } from "./createMembershipData";
import { getGroupReference, getMembershipReference, queryUserGroups, readGroup } from "./groupDocuments";
import { createGroupError } from "./groupGuards";
import { assertBelowGroupLimit, runJoinTransaction } from "./groupLimit";
import { getJoinCodeReference, joinCodeDocumentSchema } from "./joinCodes";

const WRONG_CODE_LIMIT: RateLimit = {
  name: "wrongJoinCodes",
  maxCount: 10,
  windowMs: millisecondsInHour,
  reason: "tooManyAttempts" satisfies GroupErrorReason,
};

function createCodeNotFoundError(): HttpsError {
  return createGroupError("not-found", "codeNotFound", "code matches no group");
}

/** The attempt is counted before the lookup, so parallel guesses cannot exceed the limit. */
async function findGroupId(services: CoreServices, userId: string, code: string): Promise<string> {
  await consumeRateLimit(services, WRONG_CODE_LIMIT, { userId });
  const snapshot = await getJoinCodeReference(services.firestore, code).get();
  if (!snapshot.exists) throw createCodeNotFoundError();
  await releaseRateLimit(services, WRONG_CODE_LIMIT, { userId });
  return joinCodeDocumentSchema.parse(snapshot.data()).groupId;
}

/** Reads in `transaction`, so that two users who enter each other's codes in parallel form one pair. */
async function assertNotPaired(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  pair: GroupDocument,
): Promise<void> {
  const { docs } = await transaction.get(queryUserGroups(firestore, userId).where("kind", "==", "pair"));
  const pairedUserIds = docs.flatMap(snapshot => groupDocumentSchema.parse(snapshot.data()).memberIds);
  if (pair.memberIds.some(memberId => pairedUserIds.includes(memberId))) {
    throw createGroupError("already-exists", "alreadyPaired", "Caller is in another pair with the owner of code");
  }
}

export async function joinGroup(services: CoreServices, userId: string, request: JoinGroupRequest): Promise<GroupKey> {
  await assertAccountNotDeleted(services, userId);
  const { firestore, clock } = services;
  const groupId = await findGroupId(services, userId, request.code);
  const groupReference = getGroupReference(firestore, groupId);

  await runJoinTransaction(services, userId, async transaction => {
    const group = await readGroup(transaction, groupReference);
    // The code may have been revoked since the lookup.
    if (group?.code !== request.code) throw createCodeNotFoundError();
    if (group.memberIds.includes(userId)) return;

    const currentTimeMs = clock.getTimeMs();
    if (group.codeExpiresAt === null || group.codeExpiresAt <= currentTimeMs) {
      throw createGroupError("failed-precondition", "codeExpired", "code is past its codeExpiresAt");
    }
    const maxMemberCount = MAX_MEMBER_COUNTS[group.kind];
    if (group.memberIds.length >= maxMemberCount) {
      throw createGroupError(
        "failed-precondition",
        "groupFull",
        `A ${group.kind} holds at most ${maxMemberCount} members`,
      );
    }
    if (group.kind === "pair") await assertNotPaired(transaction, firestore, userId, group);
    await assertBelowGroupLimit(firestore, userId);

    transaction.update(groupReference, { memberIds: [...group.memberIds, userId] });
    transaction.create(
      getMembershipReference(groupReference, userId),
      createMembershipData(request, "member", currentTimeMs),
    );
  });
  return { groupId };
}
