import type { CreateGroupRequest, Invitation } from "@steadyplate/contracts/groups";
import { Timestamp } from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { createMembershipData } from "./createMembershipData";
import { getMembershipReference } from "./groupDocuments";
import { assertBelowGroupLimit, runJoinTransaction } from "./groupLimit";
import { reserveJoinCode } from "./joinCodes";

export async function createGroup(
  services: CoreServices,
  userId: string,
  request: CreateGroupRequest,
): Promise<Invitation> {
  await assertAccountNotDeleted(services, userId);
  const { firestore, clock } = services;
  const groupReference = firestore.collection("groups").doc();

  return runJoinTransaction(services, userId, async transaction => {
    await assertBelowGroupLimit(firestore, userId);
    const invitation = await reserveJoinCode(services, transaction, groupReference.id);
    const currentTimeMs = clock.getTimeMs();
    transaction.create(groupReference, {
      kind: request.kind,
      name: request.kind === "group" ? request.name : null,
      memberIds: [userId],
      code: invitation.code,
      codeExpiresAt: Timestamp.fromMillis(invitation.codeExpiresAt),
      createdAt: Timestamp.fromMillis(currentTimeMs),
    });
    transaction.create(
      getMembershipReference(groupReference, userId),
      createMembershipData(request, "owner", currentTimeMs),
    );
    return invitation;
  });
}
