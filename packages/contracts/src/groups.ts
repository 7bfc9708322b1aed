import * as z from "zod";

import { defineContract } from "./callable";
import { calendarDateSchema, timestampSchema, timeZoneSchema } from "./primitives";

export const MAX_MEMBER_COUNTS = { pair: 2, group: 10 } as const;
/** Counts pairs and groups together. */
export const MAX_GROUPS_PER_USER = 10;

/** 32 symbols: I, O, 0 and 1 are omitted because they are easy to confuse. */
export const JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_LIFETIME_DAYS = 7;

/** The `details.reason` of a refused group request. */
export type GroupErrorReason =
  | "codeNotFound"
  | "codeExpired"
  | "tooManyAttempts"
  | "groupFull"
  | "tooManyGroups"
  | "notMember"
  | "notOwner"
  | "cannotRemoveSelf";

/** A user id or group id. The pattern keeps it a single segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

const singleLineTextSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\P{Cc}*$/u);

export const displayNameSchema = singleLineTextSchema.max(40);
export const groupNameSchema = singleLineTextSchema.max(40);

/** Accepts any case, spaces and hyphens, and outputs the code as it is stored. */
export const joinCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, "").toUpperCase())
  .regex(new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`));

/** `groups/{groupId}`, written only by the server. */
export const groupDocumentSchema = z.object({
  kind: z.enum(["pair", "group"]),
  /** Null for a pair. */
  name: z.string().nullable(),
  /** In joining order. */
  memberIds: z.array(z.string()),
  /** `code` and `codeExpiresAt` are null once an expired code has been cleared. */
  code: z.string().nullable(),
  codeExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type GroupDocument = z.infer<typeof groupDocumentSchema>;

/** `groups/{groupId}/memberships/{userId}`. Its owner may update the first four fields. */
export const membershipDocumentSchema = z.object({
  displayName: z.string(),
  weightViewerIds: z.array(z.string()),
  /** Reads as UTC when it is absent or unknown: the security rules can check only its syntax. */
  timeZone: timeZoneSchema.catch("UTC"),
  /** The member cannot be nudged before this date, because the free weekly check-in is used. */
  nextCheckInDate: calendarDateSchema.nullish(),
  role: z.enum(["owner", "member"]),
  joinedAt: timestampSchema,
});
export type MembershipDocument = z.infer<typeof membershipDocumentSchema>;

/** `groups/{groupId}/sharedDays/{userId}_{date}`. */
export const sharedDayDocumentSchema = z.object({
  userId: z.string(),
  date: calendarDateSchema,
  checkedIn: z.boolean(),
  /** The ISO week's score as of `date`: up to 100 for pace, plus 5 for each check-in. */
  scorePoints: z.number().min(0).max(135),
});
export type SharedDayDocument = z.infer<typeof sharedDayDocumentSchema>;

export function getSharedDayId(userId: string, date: string): string {
  return `${userId}_${date}`;
}

/** `groups/{groupId}/sharedWeights/{userId}`: the latest reading only. */
export const sharedWeightDocumentSchema = z.object({
  date: calendarDateSchema,
  weightKg: z.number().min(20).max(400),
});
export type SharedWeightDocument = z.infer<typeof sharedWeightDocumentSchema>;

const memberProfileSchema = z.object({ displayName: displayNameSchema, timeZone: timeZoneSchema });
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const groupKeySchema = z.object({ groupId: documentIdSchema });
export type GroupKey = z.infer<typeof groupKeySchema>;

const invitationSchema = groupKeySchema.extend({
  code: z.string(),
  /** Epoch milliseconds. */
  codeExpiresAt: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const createGroupContract = defineContract({
  name: "createGroup",
  requestSchema: z.discriminatedUnion("kind", [
    memberProfileSchema.extend({ kind: z.literal("pair") }),
    memberProfileSchema.extend({ kind: z.literal("group"), name: groupNameSchema }),
  ]),
  responseSchema: invitationSchema,
});
export type CreateGroupRequest = z.infer<typeof createGroupContract.requestSchema>;

export const joinGroupContract = defineContract({
  name: "joinGroup",
  requestSchema: memberProfileSchema.extend({ code: joinCodeSchema }),
  responseSchema: groupKeySchema,
});
export type JoinGroupRequest = z.infer<typeof joinGroupContract.requestSchema>;

export const leaveGroupContract = defineContract({
  name: "leaveGroup",
  requestSchema: groupKeySchema,
  responseSchema: z.null(),
});

export const renewJoinCodeContract = defineContract({
  name: "renewJoinCode",
  requestSchema: groupKeySchema,
  responseSchema: invitationSchema,
});

export const removeGroupMemberContract = defineContract({
  name: "removeGroupMember",
  requestSchema: groupKeySchema.extend({ memberId: documentIdSchema }),
  responseSchema: z.null(),
});
export type RemoveGroupMemberRequest = z.infer<typeof removeGroupMemberContract.requestSchema>;
