import {
  createGroupContract,
  joinGroupContract,
  leaveGroupContract,
  removeGroupMemberContract,
  renewJoinCodeContract,
  reportMemberNameContract,
} from "@steadyplate/contracts/groups";
import { onSchedule } from "firebase-functions/scheduler";

import type { CoreServices } from "../../shared/coreServices";
import { createAuthenticatedCallable } from "../../shared/createCallable";
import { clearExpiredJoinCodes } from "./clearExpiredJoinCodes";
import { createGroup } from "./createGroup";
import { deleteExpiredSharedDays } from "./deleteExpiredSharedDays";
import { leaveGroup, removeGroupMember } from "./endMembership";
import { joinGroup } from "./joinGroup";
import { renewJoinCode } from "./renewJoinCode";
import { reportMemberName } from "./reportMemberName";

export function createGroupFunctions(services: CoreServices): Record<string, unknown> {
  const { firestore, logger } = services;
  return {
    [createGroupContract.name]: createAuthenticatedCallable({
      contract: createGroupContract,
      logger,
      handleRequest: (request, { userId }) => createGroup(services, userId, request),
    }),
    [joinGroupContract.name]: createAuthenticatedCallable({
      contract: joinGroupContract,
      logger,
      handleRequest: (request, { userId }) => joinGroup(services, userId, request),
    }),
    [leaveGroupContract.name]: createAuthenticatedCallable({
      contract: leaveGroupContract,
      logger,
      handleRequest: ({ groupId }, { userId }) => leaveGroup(firestore, userId, groupId),
    }),
    [renewJoinCodeContract.name]: createAuthenticatedCallable({
      contract: renewJoinCodeContract,
      logger,
      handleRequest: ({ groupId }, { userId }) => renewJoinCode(services, userId, groupId),
    }),
    [removeGroupMemberContract.name]: createAuthenticatedCallable({
      contract: removeGroupMemberContract,
      logger,
      handleRequest: (request, { userId }) => removeGroupMember(services, userId, request),
    }),
    [reportMemberNameContract.name]: createAuthenticatedCallable({
      contract: reportMemberNameContract,
      logger,
      handleRequest: (request, { userId }) => reportMemberName(services, userId, request),
    }),
    deleteExpiredSharedDays: onSchedule({ schedule: "every 6 hours", timeoutSeconds: 540 }, () =>
      deleteExpiredSharedDays(services),
    ),
    clearExpiredJoinCodes: onSchedule({ schedule: "every 6 hours", timeoutSeconds: 540 }, () =>
      clearExpiredJoinCodes(services),
    ),
  };
}
