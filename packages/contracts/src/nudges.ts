import * as z from "zod";

import { defineContract } from "./callable";
import { calendarDateSchema, documentIdSchema, timestampSchema } from "./primitives";

/** The `details.reason` of a refused nudge. */
export type NudgeErrorReason =
  "cannotNudgeSelf" | "notPartner" | "alreadyCheckedIn" | "checkInNotDue" | "alreadyNudged";

/** `nudges/{fromUserId}_{toUserId}_{date}`, written only by the server. */
export const nudgeDocumentSchema = z.object({
  fromUserId: z.string(),
  toUserId: z.string(),
  /** The recipient's local date. */
  date: calendarDateSchema,
  sentAt: timestampSchema,
});
export type NudgeDocument = z.infer<typeof nudgeDocumentSchema>;

/** Whether a member with this `nextCheckInDate` can check in on their local `date`. */
export function isCheckInDue(nextCheckInDate: string | null | undefined, date: string): boolean {
  return !nextCheckInDate || nextCheckInDate <= date;
}

export const sendNudgeContract = defineContract({
  name: "sendNudge",
  requestSchema: z.object({ toUserId: documentIdSchema }),
  responseSchema: nudgeDocumentSchema.pick({ date: true }),
});
