import type { CoreServices } from "../../src/shared/coreServices";
import { createAuthenticatedCallable } from "../../src/shared/createCallable";
import { seedTestPartners } from "./seedTestPartners";
import { seedTestPartnersContract } from "./seedTestPartnersContract";

export function createTestPartnerFunctions(services: CoreServices): Record<string, unknown> {
  return {
    [seedTestPartnersContract.name]: createAuthenticatedCallable({
      contract: seedTestPartnersContract,
      logger: services.logger,
      handleRequest: ({ timeZone }, { userId }) => seedTestPartners(services, userId, timeZone),
    }),
  };
}
