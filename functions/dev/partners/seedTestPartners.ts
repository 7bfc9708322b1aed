import { createHash } from "node:crypto";

import { getSharedDayId } from "@steadyplate/contracts/groups";
import { type DocumentReference, Timestamp, type Transaction } from "firebase-admin/firestore";

import { createMembershipData } from "../../src/features/groups/createMembershipData";
import { getGroupReference, getMembershipReference, readGroup } from "../../src/features/groups/groupDocuments";
import { reserveJoinCode } from "../../src/features/groups/joinCodes";
import type { CoreServices } from "../../src/shared/coreServices";
import { getLocalDate } from "../../src/shared/getLocalDate";
import {
  createTestWeek,
  TEST_GROUP,
  TEST_PAIR,
  TEST_PAIR_PARTNER,
  type TestGroup,
  type TestPartner,
} from "./testPartners";

interface SeedContext {
  services: CoreServices;
  transaction: Transaction;
  groupReference: DocumentReference;
  userId: string;
  timeZone: string;
}

/** The same for each call, and hashed so that no id holds `userId` after the account is deleted. */
function deriveId(userId: string, name: string): string {
  return createHash("sha256").update(`${userId}/${name}`).digest("hex").slice(0, 28);
}

async function writeGroup(context: SeedContext, { kind, name, partners }: TestGroup): Promise<string[]> {
  const { services, transaction, groupReference, userId, timeZone } = context;
  const currentTimeMs = services.clock.getTimeMs();
  const { code, codeExpiresAt } = await reserveJoinCode(services, transaction, groupReference.id);
  const memberIds = [userId, ...partners.map(({ displayName }) => deriveId(userId, displayName))];

  transaction.set(groupReference, {
    kind,
    name,
    memberIds,
    code,
    codeExpiresAt: Timestamp.fromMillis(codeExpiresAt),
    createdAt: Timestamp.fromMillis(currentTimeMs),
  });
  transaction.set(
    getMembershipReference(groupReference, userId),
    createMembershipData({ displayName: "Sam", timeZone }, "owner", currentTimeMs),
  );
  for (const { displayName, sharedWeightKg } of partners) {
    transaction.set(getMembershipReference(groupReference, deriveId(userId, displayName)), {
      ...createMembershipData({ displayName, timeZone }, "member", currentTimeMs),
      weightViewerIds: sharedWeightKg === undefined ? [] : [userId],
    });
  }
  return memberIds;
}

function writePartnerActivity(context: SeedContext, partner: TestPartner, partnerId: string): void {
  const { services, transaction, groupReference, userId, timeZone } = context;
  const currentTimeMs = services.clock.getTimeMs();
  const date = getLocalDate(currentTimeMs, timeZone);

  for (const sharedDay of createTestWeek(partner, partnerId, date)) {
    transaction.set(groupReference.collection("sharedDays").doc(getSharedDayId(partnerId, sharedDay.date)), sharedDay);
  }
  if (partner.sharedWeightKg !== undefined) {
    transaction.set(groupReference.collection("sharedWeights").doc(partnerId), {
      date,
      weightKg: partner.sharedWeightKg,
    });
  }
  if (partner === TEST_PAIR_PARTNER) {
    const nudge = { fromUserId: partnerId, toUserId: userId, date, sentAt: Timestamp.fromMillis(currentTimeMs) };
    transaction.set(services.firestore.collection("nudges").doc(`${partnerId}_${userId}_${date}`), nudge);
  }
}

/** Creates the group once. A later call updates the current week, and does not restore an ended membership. */
function seedGroup(services: CoreServices, userId: string, timeZone: string, testGroup: TestGroup): Promise<string> {
  const groupReference = getGroupReference(services.firestore, deriveId(userId, testGroup.kind));
  return services.firestore.runTransaction(async transaction => {
    const context = { services, transaction, groupReference, userId, timeZone };
    const storedGroup = await readGroup(transaction, groupReference);
    const memberIds = storedGroup?.memberIds ?? (await writeGroup(context, testGroup));
    for (const partner of testGroup.partners) {
      const partnerId = deriveId(userId, partner.displayName);
      if (memberIds.includes(userId) && memberIds.includes(partnerId))
        writePartnerActivity(context, partner, partnerId);
    }
    return groupReference.id;
  });
}

export async function seedTestPartners(
  services: CoreServices,
  userId: string,
  timeZone: string,
): Promise<{ pairId: string; groupId: string }> {
  return {
    pairId: await seedGroup(services, userId, timeZone, TEST_PAIR),
    groupId: await seedGroup(services, userId, timeZone, TEST_GROUP),
  };
}
