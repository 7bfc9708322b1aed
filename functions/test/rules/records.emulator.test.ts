import { createHash } from "node:crypto";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { HEAD_RECORD_ID, MAX_SYNC_PAYLOAD_BYTES, syncRecordDocumentSchema } from "@steadyplate/contracts/syncRecords";
import {
  collection,
  collectionGroup,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  writeBatch,
} from "firebase/firestore";

import {
  getClient,
  getReference,
  GROUP_ACTORS,
  omitField,
  seedGroup,
  testAccessMatrix,
  writeAsServer,
} from "./rulesFixtures";

const PATH = "users/owner/records/record1";
const HEAD_PATH = `users/owner/records/${HEAD_RECORD_ID}`;
const HEAD = { kind: "head", payload: "{}", updatedAt: serverTimestamp() };
const RECORD = { kind: "weighIn", payload: '{"weightKg":70}', updatedAt: serverTimestamp() };

function createCommit(actor = "owner") {
  return writeBatch(getClient(actor)).set(getReference(actor, HEAD_PATH), HEAD);
}

function writeRecord(data, actor = "owner") {
  return createCommit(actor).set(getReference(actor, PATH), data).commit();
}

describe("for a user with partners", () => {
  beforeEach(seedGroup);

  describe("the head", () => {
    testAccessMatrix({
      path: HEAD_PATH,
      data: HEAD,
      actors: GROUP_ACTORS,
      allowedActors: { get: ["owner"], list: ["owner"], create: ["owner"], update: ["owner"], delete: ["owner"] },
    });
  });

  describe("a record without a head", () => {
    testAccessMatrix({
      path: PATH,
      data: RECORD,
      actors: GROUP_ACTORS,
      allowedActors: { get: ["owner"], list: ["owner"], delete: ["owner"] },
    });
  });

  test("denies a partner's commit of a record and the head", () => assertFails(writeRecord(RECORD, "permittedViewer")));
});

test("denies a record whose commit leaves the head unchanged", async () => {
  await createCommit().commit();
  await assertFails(setDoc(getReference("owner", PATH), RECORD));
});

test.each([
  ["a tombstone", { payload: null }],
  ["a payload at the byte limit", { payload: "x".repeat(MAX_SYNC_PAYLOAD_BYTES) }],
  ["metadata at the byte limit", { metadata: "x".repeat(16_384) }],
  ["a kind of 32 characters", { kind: "k".repeat(32) }],
])("allows %s", (_description, fields) => assertSucceeds(writeRecord({ ...RECORD, ...fields })));

test.each([
  ["an extra field", { photo: "data" }],
  ["a payload one byte over the limit", { payload: "x".repeat(MAX_SYNC_PAYLOAD_BYTES + 1) }],
  ["a payload over the limit in bytes but not in characters", { payload: "é".repeat(MAX_SYNC_PAYLOAD_BYTES / 2 + 1) }],
  ["a payload that is a map", { payload: { weightKg: 70 } }],
  ["metadata one byte over the limit", { metadata: "x".repeat(16_385) }],
  ["metadata that is a map", { metadata: { version: 1 } }],
  ["an empty kind", { kind: "" }],
  ["a kind of 33 characters", { kind: "k".repeat(33) }],
  ["a numeric kind", { kind: 1 }],
  ["an updatedAt from the phone's clock", { updatedAt: new Date("2099-01-01") }],
])("denies %s", (_description, fields) => assertFails(writeRecord({ ...RECORD, ...fields })));

test.each(Object.keys(RECORD))("denies a record without %s", fieldName =>
  assertFails(writeRecord(omitField(RECORD, fieldName))),
);

test("denies an update that keeps the previous updatedAt", async () => {
  await writeAsServer({ [PATH]: { ...RECORD, updatedAt: new Date(0) } });
  await assertFails(createCommit().update(getReference("owner", PATH), { payload: null }).commit());
});

describe("a deletion marker", () => {
  const MARKER_PATH = `deletionMarkers/${createHash("sha256").update("owner").digest("hex")}`;

  test("denies a write", async () => {
    await writeAsServer({ [MARKER_PATH]: { expiresAt: new Date("2099-01-01") } });
    await assertFails(writeRecord(RECORD));
  });

  test("allows a write once it has expired", async () => {
    await writeAsServer({ [MARKER_PATH]: { expiresAt: new Date(0) } });
    await assertSucceeds(writeRecord(RECORD));
  });
});

test("denies a query across all users' records", () =>
  assertFails(getDocs(collectionGroup(getClient("owner"), "records"))));

test("a cursor of updatedAt and record id resumes inside a batch of 400 records", async () => {
  const batch = createCommit();
  for (let index = 1; index < 400; index++) batch.set(getReference("owner", `users/owner/records/${index}`), RECORD);
  await batch.commit();
  const recordQuery = query(
    collection(getClient("owner"), "users/owner/records"),
    orderBy("updatedAt"),
    orderBy(documentId()),
  );

  const lastSnapshot = (await getDocs(query(recordQuery, limit(150)))).docs.at(-1);
  const { seconds, nanoseconds } = syncRecordDocumentSchema.parse(lastSnapshot.data()).updatedAt;
  const nextPage = await getDocs(query(recordQuery, startAfter(new Timestamp(seconds, nanoseconds), lastSnapshot.id)));

  expect(nextPage.size).toBe(250);
});
