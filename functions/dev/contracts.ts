import { defineContract } from "@steadyplate/contracts/callable";
import * as z from "zod";

const testAccountSchema = z.enum(["subscriber", "free"]);
export type TestAccount = z.infer<typeof testAccountSchema>;

export const TEST_USER_IDS: Record<TestAccount, string> = { subscriber: "dev-subscriber", free: "dev-free" };

export const signInTestAccountContract = defineContract({
  name: "signInTestAccount",
  requestSchema: z.strictObject({ account: testAccountSchema }),
  responseSchema: z.object({ customToken: z.string() }),
});
