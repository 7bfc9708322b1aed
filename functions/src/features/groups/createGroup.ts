import { createHash, randomUUID } from "node:crypto";

import type { CreateGroupRequest, Invitation } from "@steadyplate/contracts/groups";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

import type { CoreServices } from "../../shared/coreServices";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { consumeRateLimit } from "../../shared/rateLimit";
import { createMembershipData } from "./createMembershipData";
import { getGroupReference, getMembershipReference, readGroup } from "./groupDocuments";
import { assertBelowGroupLimit, runJoinTransaction } from "./groupLimit";
import { JOIN_CODE_LIMIT, reserveJoinCode } from "./joinCodes";

/** The group's id derives from `request.requestId`, so a retry rewrites the same group and keeps its code. */
export async function createGroup(
  services: CoreServices,
  userId: string,
  request: CreateGroupRequest,
): Promise<Invitation> {
  await assertAccountNotDeleted(services, userId);
  await consumeRateLimit(services, JOIN_CODE_LIMIT, { userId });
  const { firestore, clock } = services;
  const { requestId = randomUUID() } = request;
  const groupId = createHash("sha256").update(`${userId}/${requestId}`).digest("hex").slice(0, 32);
  const groupReference = getGroupReference(firestore, groupId);

  return runJoinTransaction(services, userId, async transaction => {
    const storedGroup = await readGroup(transaction, groupReference);
    if (storedGroup === undefined) await assertBelowGroupLimit(firestore, userId);
    if (storedGroup?.memberIds.some(memberId => memberId !== userId)) {
      throw new HttpsError("already-exists", "The group of requestId has other members");
    }
    const invitation =
      storedGroup?.code && storedGroup.codeExpiresAt
        ? { groupId, code: storedGroup.code, codeExpiresAt: storedGroup.codeExpiresAt }
        : await reserveJoinCode(services, transaction, groupId);
    const currentTimeMs = clock.getTimeMs();
    transaction.set(groupReference, {
      kind: request.kind,
      name: request.kind === "group" ? request.name : null,
      memberIds: [userId],
      code: invitation.code,
      codeExpiresAt: Timestamp.fromMillis(invitation.codeExpiresAt),
      createdAt: Timestamp.fromMillis(currentTimeMs),
    });
    transaction.set(
      getMembershipReference(groupReference, userId),
      createMembershipData(request, "owner", currentTimeMs),
    );
    return invitation;
  });
}
