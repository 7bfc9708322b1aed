import { createTestAccount } from "./createTestAccount";
import { createTestServices } from "./createTestServices";
import { createFakeDocuments, createFakePartnerDatabase } from "./fakes/createFakePartnerServices";

export const CODE_EXPIRES_AT = new Date("2027-01-14T09:00").getTime();

/** `members` maps user ids to membership fields. The first member is the owner, and "maya" is named "Maya". */
export function writeGroup(documents, { id = "pair", members, ...fields }) {
  const memberIds = Object.keys(members);
  for (const [index, userId] of memberIds.entries()) {
    documents.setDocument(`groups/${id}/memberships/${userId}`, {
      userId,
      displayName: userId[0].toUpperCase() + userId.slice(1),
      weightViewerIds: [],
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      role: index === 0 ? "owner" : "member",
      joinedAt: 1,
      ...members[userId],
    });
  }
  const defaults = { kind: "pair", name: null, code: "K7MPQ2", codeExpiresAt: CODE_EXPIRES_AT, createdAt: 0 };
  documents.setDocument(`groups/${id}`, { ...defaults, ...fields, id, memberIds });
}

export function createGroupDocuments(group = { members: { sam: {}, maya: {} } }) {
  const documents = createFakeDocuments();
  writeGroup(documents, group);
  return documents;
}

export function writeCheckIn(
  documents,
  { groupId = "pair", userId = "maya", date = "2027-01-07", scorePoints = 5, hasPace } = {},
) {
  documents.setDocument(`groups/${groupId}/sharedDays/${userId}_${date}`, {
    userId,
    date,
    checkedIn: true,
    scorePoints,
    hasPace,
  });
}

/** Creates an onboarded account on a phone of its own, connected to `documents`. */
export function createPartnerAccount(documents, { userId = "sam", time, ...accountOptions } = {}) {
  const services = createTestServices({ userId, time });
  services.partnerDatabase = createFakePartnerDatabase(services.network, documents);
  return createTestAccount({ services, ...accountOptions });
}

export function readStoredText(services) {
  const storage = services.storageProvider.openStorage(`account-${services.auth.getCurrentUser().id}`);
  return storage
    .getAllKeys()
    .map(key => storage.getString(key))
    .join("\n");
}
