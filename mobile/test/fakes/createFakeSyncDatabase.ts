import { MAX_RECORD_ID_BYTES, MAX_SYNC_PAYLOAD_BYTES } from "@steadyplate/contracts/syncRecords";

import { ConnectionError } from "@/shared/services";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";

const MAX_FIELD_BYTES = { id: MAX_RECORD_ID_BYTES, kind: 32, payload: MAX_SYNC_PAYLOAD_BYTES, metadata: 16_384 };

function isAfterCursor({ id, updatedAt }, cursor) {
  if (cursor === null) return true;
  const { nanoseconds } = cursor.updatedAt;
  return updatedAt.nanoseconds === nanoseconds ? id > cursor.id : updatedAt.nanoseconds > nanoseconds;
}

/** Throws for `writes` that Firestore or its security rules refuse. */
function validateWrites(writes) {
  if (writes.length > 0 && !writes.some(({ id }) => id === HEAD_RECORD_ID))
    throw new Error("writes has no head record");
  for (const write of writes) {
    if (Object.values(write).includes(undefined)) throw new TypeError(`A field of ${write.id} is undefined`);
    for (const [fieldName, maxBytes] of Object.entries(MAX_FIELD_BYTES)) {
      if (Buffer.byteLength(write[fieldName] ?? "") > maxBytes)
        throw new RangeError(`${fieldName} exceeds ${maxBytes} bytes`);
    }
  }
}

/** `log` holds every written version in cursor order. A commit's `nanoseconds` is its first record's index. */
function createRecordCollection(server) {
  const log = [];
  const recordsById = new Map();

  function listRecords(cursor, maxCount = Infinity) {
    const records = [];
    for (let index = cursor?.updatedAt.nanoseconds ?? 0; index < log.length && records.length < maxCount; index++) {
      const record = log[index];
      if (recordsById.get(record.id) === record && isAfterCursor(record, cursor)) records.push(record);
    }
    return records;
  }

  function commitRecords({ expectedHeadPayload, writes = [], deletedIds = [] }) {
    if ((recordsById.get(HEAD_RECORD_ID)?.payload ?? null) !== expectedHeadPayload) return false;
    validateWrites(writes);
    const updatedAt = { seconds: Math.floor(server.timeMs / 1000), nanoseconds: log.length };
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
  const server = {
    timeMs: new Date("2027-01-07T12:30").getTime(),
    isRefusingWrites: false,
    getCollection: userId => (collectionsByUserId[userId] ??= createRecordCollection(server)),
  };
  return server;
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
