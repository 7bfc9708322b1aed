import type { MemberProfile, MembershipDocument } from "@steadyplate/contracts/groups";
import { type DocumentData, Timestamp } from "firebase-admin/firestore";

/** Returns the document of a new member, who shares their weight with nobody. */
export function createMembershipData(
  { displayName, timeZone }: MemberProfile,
  role: MembershipDocument["role"],
  joinTimeMs: number,
): DocumentData {
  return { displayName, weightViewerIds: [], timeZone, role, joinedAt: Timestamp.fromMillis(joinTimeMs) };
}
