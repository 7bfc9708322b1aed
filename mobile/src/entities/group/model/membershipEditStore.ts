import * as z from "zod";

import type { Membership } from "@/shared/services/partnerDatabase";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

import { findMembership, type Group } from "./groupStore";

const PARTITION_NAME = "all";

// The joining times tie an edit to the memberships it was made for, so that it never applies after a rejoin.
const editBaseSchema = z.object({ groupId: z.string(), joinedAt: z.number() });
const membershipEditSchema = z.discriminatedUnion("kind", [
  editBaseSchema.extend({ kind: z.literal("displayName"), displayName: z.string() }),
  editBaseSchema.extend({
    kind: z.literal("weightAccess"),
    viewerId: z.string(),
    viewerJoinedAt: z.number(),
    hasAccess: z.boolean(),
  }),
]);
export type MembershipEdit = z.infer<typeof membershipEditSchema>;

/** The user's edits that the server has not accepted yet. A later edit of a setting replaces the earlier one. */
export function createMembershipEditStore(storage: RecordStorage): CollectionStore<MembershipEdit> {
  return createCollectionStore(storage, {
    name: "membershipEdits",
    itemSchema: membershipEditSchema,
    getPartitionName: () => PARTITION_NAME,
    getItemKey: edit => [edit.groupId, edit.kind, edit.kind === "weightAccess" ? edit.viewerId : ""].join("/"),
  });
}

export function selectMembershipEdits(state: CollectionState<MembershipEdit>): readonly MembershipEdit[] {
  return state.getPartition(PARTITION_NAME);
}

export function applyMembershipEdit(membership: Membership, edit: MembershipEdit): Membership {
  if (edit.kind === "displayName") return { ...membership, displayName: edit.displayName };
  const otherViewerIds = membership.weightViewerIds.filter(viewerId => viewerId !== edit.viewerId);
  return { ...membership, weightViewerIds: edit.hasAccess ? [...otherViewerIds, edit.viewerId] : otherViewerIds };
}

/** Returns the membership of `userId` as it will be once `edits` have been sent. */
export function getEditedMembership(
  group: Group,
  userId: string,
  edits: readonly MembershipEdit[],
): Membership | undefined {
  const membership = findMembership(group, userId);
  if (membership === undefined) return undefined;
  return edits
    .filter(edit => edit.groupId === group.id && edit.joinedAt === membership.joinedAt)
    .filter(
      edit => edit.kind === "displayName" || edit.viewerJoinedAt === findMembership(group, edit.viewerId)?.joinedAt,
    )
    .reduce(applyMembershipEdit, membership);
}
