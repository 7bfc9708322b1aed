import { ConnectionError } from "@/shared/services";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";

function isAfterCursor({ id, updatedAt }, cursor) {
  if (cursor === null) return true;
  return updatedAt.seconds === cursor.updatedAt.seconds ? id > cursor.id : updatedAt.seconds > cursor.updatedAt.seconds;
}

/** `log` holds every written version in cursor order. A commit's timestamp is the log index of its first record. */
function createRecordCollection() {
  const log = [];
  const recordsById = new Map();

  function listRecords(cursor, maxCount = Infinity) {
    const records = [];
    for (let index = cursor?.updatedAt.seconds ?? 0; index < log.length && records.length < maxCount; index++) {
      const record = log[index];
      if (recordsById.get(record.id) === record && isAfterCursor(record, cursor)) records.push(record);
    }
    return records;
  }

  function commitRecords({ expectedHeadPayload, writes = [], deletedIds = [] }) {
    if ((recordsById.get(HEAD_RECORD_ID)?.payload ?? null) !== expectedHeadPayload) return false;
    const updatedAt = { seconds: log.length, nanoseconds: 0 };
    for (const write of [...writes].sort((first, second) => (first.id < second.id ? -1 : 1))) {
      const record = { ...write, updatedAt };
      log.push(record);
      recordsById.set(record.id, record);
    }
    deletedIds.forEach(id => recordsById.delete(id));
    return true;
  }

  return {
    getHead: () => recordsById.get(HEAD_RECORD_ID) ?? null,
    listRecords,
    countRecords: cursor => listRecords(cursor).length,
    commitRecords,
  };
}

/** The server's side, with synchronous methods. */
export function createFakeSyncServer() {
  const collectionsByUserId = {};
  return {
    isRefusingWrites: false,
    getCollection: userId => (collectionsByUserId[userId] ??= createRecordCollection()),
  };
}

/** Phones that share `server` share a cloud. `onReply` runs after the server has handled a request. */
export function createFakeSyncDatabase(network, server = createFakeSyncServer()) {
  const database = { server, onReply: null, openRecords };

  function openRecords(userId) {
    const methods = Object.entries(server.getCollection(userId)).map(([methodName, handleRequest]) => [
      methodName,
      async (...parameters) => {
        if (!network.isOnline()) throw new ConnectionError(`${methodName} got no reply`);
        if (methodName === "commitRecords" && server.isRefusingWrites) throw new Error("permission-denied");
        const result = handleRequest(...parameters);
        await database.onReply?.(methodName, result, ...parameters);
        return result;
      },
    ]);
    return Object.fromEntries(methods);
  }

  return database;
}
