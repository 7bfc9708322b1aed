import { syncRecordDocumentSchema } from "@steadyplate/contracts/syncRecords";
import {
  collection,
  doc,
  documentId,
  type DocumentSnapshot,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type Transaction,
} from "firebase/firestore";

import {
  HEAD_RECORD_ID,
  type SyncCommit,
  type SyncCursor,
  type SyncDatabase,
  type SyncRecord,
  type SyncRecords,
} from "../../services/syncDatabase";
import { rethrowFirestoreError } from "./rethrowFirestoreError";

/** After a concurrent commit aborts the first attempt, the second reads the changed head and writes nothing. */
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

class HeadMismatchError extends Error {
  override name = "HeadMismatchError";
}

function parseRecord(snapshot: DocumentSnapshot): SyncRecord {
  return { id: snapshot.id, ...syncRecordDocumentSchema.parse(snapshot.data()) };
}

function openRecords(firestore: Firestore, userId: string): SyncRecords {
  const records = collection(firestore, "users", userId, "records");
  const headReference = doc(records, HEAD_RECORD_ID);

  function createCursorQuery(cursor: SyncCursor | null): Query {
    const orderedRecords = query(records, orderBy("updatedAt"), orderBy(documentId()));
    if (cursor === null) return orderedRecords;
    const { seconds, nanoseconds } = cursor.updatedAt;
    return query(orderedRecords, startAfter(new Timestamp(seconds, nanoseconds), cursor.id));
  }

  async function applyCommit(transaction: Transaction, commit: SyncCommit): Promise<void> {
    const head = await transaction.get(headReference);
    // Returning instead would commit an empty transaction, which another phone's next commit could abort.
    if ((head.get("payload") ?? null) !== commit.expectedHeadPayload) throw new HeadMismatchError();
    commit.writes?.forEach(({ id, ...fields }) =>
      transaction.set(doc(records, id), { ...fields, updatedAt: serverTimestamp() }),
    );
    commit.deletedIds?.forEach(id => transaction.delete(doc(records, id)));
  }

  // Offline, `getDoc` and `getDocs` would read the empty cache, which is indistinguishable from an empty cloud copy.
  return {
    getHead: async () => {
      const snapshot = await getDocFromServer(headReference).catch(rethrowFirestoreError);
      return snapshot.exists() ? parseRecord(snapshot) : null;
    },
    listRecords: async (cursor, maxCount) => {
      const pageQuery = query(createCursorQuery(cursor), limit(maxCount));
      const { docs } = await getDocsFromServer(pageQuery).catch(rethrowFirestoreError);
      return docs.map(parseRecord);
    },
    countRecords: async cursor => {
      const snapshot = await getCountFromServer(createCursorQuery(cursor)).catch(rethrowFirestoreError);
      return snapshot.data().count;
    },
    commitRecords: commit =>
      runTransaction(firestore, transaction => applyCommit(transaction, commit), TRANSACTION_OPTIONS).then(
        () => true,
        error => (error instanceof HeadMismatchError ? false : rethrowFirestoreError(error)),
      ),
  };
}

export function createSyncDatabase(firestore: Firestore): SyncDatabase {
  return { openRecords: userId => openRecords(firestore, userId) };
}
