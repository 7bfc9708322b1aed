import type { Invitation } from "@steadyplate/contracts/groups";

import type { CoreServices } from "../../shared/coreServices";
import { getGroupReference } from "./groupDocuments";
import { readOwnedGroup } from "./groupGuards";
import { replaceJoinCode } from "./joinCodes";

export function renewJoinCode(services: CoreServices, userId: string, groupId: string): Promise<Invitation> {
  return services.firestore.runTransaction(async transaction => {
    const group = await readOwnedGroup(transaction, getGroupReference(services.firestore, groupId), userId);
    return replaceJoinCode(services, transaction, groupId, group.code);
  });
}
