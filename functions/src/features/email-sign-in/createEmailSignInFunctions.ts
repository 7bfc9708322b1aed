import { requestEmailCodeContract, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";

import { type Callable, createPublicCallable } from "../../shared/createCallable";
import { requestEmailCode } from "./requestEmailCode";
import type { EmailSignInServices } from "./services";
import { verifyEmailCode } from "./verifyEmailCode";

/** Without a `requestId`, a code belongs to `callerNetwork`, whose dots or colons no valid `requestId` has. */
export function createEmailSignInFunctions(services: EmailSignInServices): Record<string, Callable<unknown>> {
  return {
    [requestEmailCodeContract.name]: createPublicCallable({
      contract: requestEmailCodeContract,
      logger: services.logger,
      handleRequest: (request, callerNetwork) =>
        requestEmailCode(services, { requestId: callerNetwork, ...request }, callerNetwork),
    }),
    [verifyEmailCodeContract.name]: createPublicCallable({
      contract: verifyEmailCodeContract,
      logger: services.logger,
      handleRequest: (request, callerNetwork) =>
        verifyEmailCode(services, { requestId: callerNetwork, ...request }, callerNetwork),
    }),
  };
}
