import { defineContract } from "@steadyplate/contracts/callable";
import { timeZoneSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

/** mobile/dev imports this file, so it must import no server module. */
export const seedTestPartnersContract = defineContract({
  name: "seedTestPartners",
  requestSchema: z.object({ timeZone: timeZoneSchema }),
  responseSchema: z.object({ pairId: z.string(), groupId: z.string() }),
});
