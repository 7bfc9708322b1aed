import {
  getSharedDayId,
  groupDocumentSchema,
  membershipDocumentSchema,
  sharedDayDocumentSchema,
  sharedWeightDocumentSchema,
} from "@steadyplate/contracts/groups";
import { type NudgeDocument, nudgeDocumentSchema } from "@steadyplate/contracts/nudges";
import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
  query,
  type QuerySnapshot,
  runTransaction,
  type Transaction,
  where,
} from "firebase/firestore";

import type { MemberKey, Membership, Observer, PartnerDatabase } from "../../services/partnerDatabase";
import { rethrowFirestoreError } from "./rethrowFirestoreError";

// Without this option, the server's confirmation of a cached snapshot raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  { onValue, onStale, onAccessDenied, onError }: Observer<Value>,
  parseSnapshot: (snapshot: Snapshot) => Value,
): { next: (snapshot: Snapshot) => void; error: (error: FirestoreError) => void } {
  return {
    next: snapshot => {
      // Offline, the empty cache reports every document as missing.
      if (snapshot.metadata.fromCache) return onStale?.();
      try {
        onValue(parseSnapshot(snapshot));
      } catch (error) {
        onError(error);
      }
    },
    error: error => (error.code === "permission-denied" ? onAccessDenied() : onError(error)),
  };
}

function parseMembership(snapshot: DocumentSnapshot): Membership {
  return { userId: snapshot.id, ...membershipDocumentSchema.parse(snapshot.data()) };
}

function parseNudge(snapshot: DocumentSnapshot): NudgeDocument {
  return nudgeDocumentSchema.parse(snapshot.data());
}

function subscribeToQuery<Item>(
  itemQuery: Query,
  parseItem: (snapshot: DocumentSnapshot) => Item,
  observer: Observer<Item[]>,
): () => void {
  const snapshotObserver = createSnapshotObserver(observer, ({ docs }: QuerySnapshot) => docs.map(parseItem));
  return onSnapshot(itemQuery, LISTEN_OPTIONS, snapshotObserver);
}

export function createPartnerDatabase(firestore: Firestore): PartnerDatabase {
  function getMemberDocument(collectionName: string, { groupId, userId }: MemberKey): DocumentReference {
    return doc(firestore, "groups", groupId, collectionName, userId);
  }

  function queryNudges(toUserId: string, date: string): Query {
    return query(collection(firestore, "nudges"), where("toUserId", "==", toUserId), where("date", "==", date));
  }

  /**
   * A transaction fails offline. `setDoc` would instead wait in the SDK's own queue, and could publish a weight on
   * reconnection after the user has switched sharing off.
   */
  async function commitWrite(addWrite: (transaction: Transaction) => Transaction): Promise<void> {
    await runTransaction(firestore, async transaction => addWrite(transaction), { maxAttempts: 1 }).catch(
      rethrowFirestoreError,
    );
  }

  function writeDocument(reference: DocumentReference, data: DocumentData | null): Promise<void> {
    return commitWrite(transaction =>
      data === null ? transaction.delete(reference) : transaction.set(reference, data),
    );
  }

  function updateMembership(member: MemberKey, update: DocumentData): Promise<void> {
    return commitWrite(transaction => transaction.update(getMemberDocument("memberships", member), update));
  }

  async function getMembership(member: MemberKey): Promise<Membership | null> {
    try {
      const snapshot = await getDocFromServer(getMemberDocument("memberships", member)).catch(rethrowFirestoreError);
      return snapshot.exists() ? parseMembership(snapshot) : null;
    } catch (error) {
      if ((error as FirestoreError).code === "permission-denied") return null;
      throw error;
    }
  }

  return {
    subscribeToGroups: (userId, observer) =>
      subscribeToQuery(
        query(collection(firestore, "groups"), where("memberIds", "array-contains", userId)),
        snapshot => ({ id: snapshot.id, ...groupDocumentSchema.parse(snapshot.data()) }),
        observer,
      ),
    subscribeToMemberships: (groupId, observer) =>
      subscribeToQuery(collection(firestore, "groups", groupId, "memberships"), parseMembership, observer),
    subscribeToSharedDays: (groupId, startDate, observer) =>
      subscribeToQuery(
        query(collection(firestore, "groups", groupId, "sharedDays"), where("date", ">=", startDate)),
        snapshot => sharedDayDocumentSchema.parse(snapshot.data()),
        observer,
      ),
    subscribeToSharedWeight: (member, observer) =>
      onSnapshot(
        getMemberDocument("sharedWeights", member),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, (snapshot: DocumentSnapshot) =>
          snapshot.exists() ? sharedWeightDocumentSchema.parse(snapshot.data()) : null,
        ),
      ),
    subscribeToNudges: (toUserId, date, observer) =>
      subscribeToQuery(queryNudges(toUserId, date), parseNudge, observer),
    listNudges: async (toUserId, date) => {
      const { docs } = await getDocsFromServer(queryNudges(toUserId, date)).catch(rethrowFirestoreError);
      return docs.map(parseNudge);
    },
    getMembership,
    updateMembership,
    setWeightAccess: (member, viewerId, hasAccess, update) =>
      updateMembership(member, {
        ...update,
        weightViewerIds: hasAccess ? arrayUnion(viewerId) : arrayRemove(viewerId),
      }),
    writeSharedDay: ({ groupId, userId }, date, sharedDay) =>
      writeDocument(doc(firestore, "groups", groupId, "sharedDays", getSharedDayId(userId, date)), sharedDay),
    writeSharedWeight: (member, sharedWeight) =>
      writeDocument(getMemberDocument("sharedWeights", member), sharedWeight),
  };
}
