import type { GroupErrorReason, MemberRequest } from "@steadyplate/contracts/groups";
import { millisecondsInDay } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { consumeRateLimit, type RateLimit } from "../../shared/rateLimit";
import { getGroupReference, readMembership } from "./groupDocuments";
import { createGroupError, readJoinedGroup } from "./groupGuards";

const REPORT_LIFETIME_MS = 90 * millisecondsInDay;

const REPORT_LIMIT: RateLimit = {
  name: "nameReports",
  maxCount: 10,
  windowMs: millisecondsInDay,
  reason: "dailyLimitReached" satisfies GroupErrorReason,
};

/** Copies the names, so that a later rename cannot hide them. The log entry lets the operator set an alert. */
export async function reportMemberName(
  services: CoreServices,
  userId: string,
  { groupId, memberId }: MemberRequest,
): Promise<null> {
  await assertAccountNotDeleted(services, userId);
  await consumeRateLimit(services, REPORT_LIMIT, { userId });
  const { firestore, clock, logger } = services;
  const groupReference = getGroupReference(firestore, groupId);
  const reportReference = firestore.collection("nameReports").doc();

  await firestore.runTransaction(async transaction => {
    const group = await readJoinedGroup(transaction, groupReference, userId);
    if (!group.memberIds.includes(memberId)) {
      throw createGroupError("not-found", "memberNotFound", `memberId is not a member of group ${groupId}`);
    }
    const { displayName } = await readMembership(transaction, groupReference, memberId);
    transaction.create(reportReference, {
      reporterId: userId,
      memberId,
      displayName,
      groupId,
      groupName: group.name,
      expiresAt: Timestamp.fromMillis(clock.getTimeMs() + REPORT_LIFETIME_MS),
    });
  });
  logger.logError("Name reported", { documentPath: reportReference.path });
  return null;
}
