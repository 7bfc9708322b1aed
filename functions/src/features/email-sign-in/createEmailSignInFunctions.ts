import { requestEmailCodeContract, verifyEmailCodeContract } from "@steadyplate/contracts/emailSignIn";

import { type Callable, createPublicCallable } from "../../shared/createCallable";
import { requestEmailCode } from "./requestEmailCode";
import type { EmailSignInServices } from "./services";
import { verifyEmailCode } from "./verifyEmailCode";

export function createEmailSignInFunctions(services: EmailSignInServices): Record<string, Callable<unknown>> {
  return {
    [requestEmailCodeContract.name]: createPublicCallable({
      contract: requestEmailCodeContract,
      logger: services.logger,
      handleRequest: ({ email }) => requestEmailCode(services, email),
    }),
    [verifyEmailCodeContract.name]: createPublicCallable({
      contract: verifyEmailCodeContract,
      logger: services.logger,
      handleRequest: ({ email, code }) => verifyEmailCode(services, email, code),
    }),
  };
}
