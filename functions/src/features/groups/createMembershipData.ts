import type { MemberProfile, MembershipDocument } from "@steadyplate/contracts/groups";
import { type DocumentData, Timestamp } from "firebase-admin/firestore";

/** Returns the document of a new member, with an empty `weightViewerIds`. */
export function createMembershipData(
  { displayName, timeZone }: MemberProfile,
  role: MembershipDocument["role"],
  joinTimeMs: number,
): DocumentData {
  return { displayName, weightViewerIds: [], timeZone, role, joinedAt: Timestamp.fromMillis(joinTimeMs) };
}
