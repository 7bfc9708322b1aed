import * as z from "zod";

import { defineContract } from "./callable";
import { calendarDateSchema, documentIdSchema, requestIdSchema, timestampSchema, timeZoneSchema } from "./primitives";

export const MAX_MEMBER_COUNTS = { pair: 2, group: 10 } as const;
/** Counts pairs and groups together. */
export const MAX_GROUPS_PER_USER = 10;

/** 32 symbols: I, O, 0 and 1 are omitted because they are easy to confuse. */
export const JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_LIFETIME_DAYS = 7;

/** A shared day or nudge is deleted this many days after its date begins in UTC. */
export const SHARED_DAY_RETENTION_DAYS = 14;

/** The `details.reason` of a refused group request. */
export type GroupErrorReason =
  | "codeNotFound"
  | "codeExpired"
  | "tooManyAttempts"
  | "groupFull"
  | "tooManyGroups"
  | "alreadyPaired"
  | "dailyLimitReached"
  | "notMember"
  | "notOwner"
  | "memberNotFound"
  | "cannotRemoveSelf";

/** No control character, line break, or direction override, embedding or isolate. */
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\u2028-\u202E\u2066-\u2069]*$/u;
/** Not a space, format character or combining mark, nor one of the Hangul and Braille characters that draw nothing. */
const VISIBLE_CHARACTER_PATTERN = /[^\p{Z}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** A member's display name or a group's name. */
export const nameSchema = z.string().trim().max(40).regex(SINGLE_LINE_PATTERN).regex(VISIBLE_CHARACTER_PATTERN);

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
  /** `code` and `codeExpiresAt` are null once an expired code has been cleared, or a member has left the pair. */
  code: z.string().nullable(),
  codeExpiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type GroupDocument = z.infer<typeof groupDocumentSchema>;

/** `groups/{groupId}/memberships/{userId}`. Its owner may update every field but `role` and `joinedAt`. */
export const membershipDocumentSchema = z.object({
  displayName: z.string(),
  weightViewerIds: z.array(z.string()),
  /** No reading dated before this is shared. Each grant of access sets it. */
  weightStartDate: calendarDateSchema.optional(),
  /** When the owner last ended a viewer's access, in epoch milliseconds. A grant made earlier no longer applies. */
  weightRevocationStamp: z.int().optional(),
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
  /** Whether `scorePoints` includes pace points, which can be 0. Absent on days written by 1.0. */
  hasPace: z.boolean().optional(),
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

const memberProfileSchema = z.object({ displayName: nameSchema, timeZone: timeZoneSchema });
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
    memberProfileSchema.extend({ kind: z.literal("pair"), requestId: requestIdSchema }),
    memberProfileSchema.extend({ kind: z.literal("group"), requestId: requestIdSchema, name: nameSchema }),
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

const memberRequestSchema = groupKeySchema.extend({ memberId: documentIdSchema });
export type MemberRequest = z.infer<typeof memberRequestSchema>;

export const removeGroupMemberContract = defineContract({
  name: "removeGroupMember",
  requestSchema: memberRequestSchema,
  responseSchema: z.null(),
});

/** Sends the member's current display name and the group's name to the operator for review. */
export const reportMemberNameContract = defineContract({
  name: "reportMemberName",
  requestSchema: memberRequestSchema,
  responseSchema: z.null(),
});
