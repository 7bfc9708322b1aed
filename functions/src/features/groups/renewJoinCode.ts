import type { Invitation } from "@steadyplate/contracts/groups";

import type { CoreServices } from "../../shared/coreServices";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { consumeRateLimit } from "../../shared/rateLimit";
import { getGroupReference } from "./groupDocuments";
import { readOwnedGroup } from "./groupGuards";
import { JOIN_CODE_LIMIT, replaceJoinCode } from "./joinCodes";

export async function renewJoinCode(services: CoreServices, userId: string, groupId: string): Promise<Invitation> {
  await assertAccountNotDeleted(services, userId);
  await consumeRateLimit(services, JOIN_CODE_LIMIT, { userId });
  return services.firestore.runTransaction(async transaction => {
    const group = await readOwnedGroup(transaction, getGroupReference(services.firestore, groupId), userId);
    return replaceJoinCode(services, transaction, groupId, group.code);
  });
}
