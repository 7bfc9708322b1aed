import { sendNudgeContract } from "@steadyplate/contracts/nudges";

import type { CoreServices } from "../../shared/coreServices";
import { createAuthenticatedCallable } from "../../shared/createCallable";
import { sendNudge } from "./sendNudge";

export function createNudgeFunctions(services: CoreServices): Record<string, unknown> {
  return {
    [sendNudgeContract.name]: createAuthenticatedCallable({
      contract: sendNudgeContract,
      logger: services.logger,
      handleRequest: ({ toUserId }, { userId }) => sendNudge(services, userId, toUserId),
    }),
  };
}
