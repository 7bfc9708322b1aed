import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from "firebase/firestore";

/** Each actor's name is also their user id. */
export const BASIC_ACTORS = ["signedOut", "nonMember", "owner"];
export const MEMBERS = ["owner", "permittedViewer", "otherMember"];
export const GROUP_ACTORS = ["signedOut", "nonMember", "formerMember", ...MEMBERS];

let environment;
const clients = new Map();

// A project id for each test file, so that clearing the database affects no other file.
beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(join(__dirname, "../../../firestore.rules"), "utf8") },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export function getClient(actor) {
  if (!clients.has(actor)) {
    const context =
      actor === "signedOut" ? environment.unauthenticatedContext() : environment.authenticatedContext(actor);
    clients.set(actor, context.firestore());
  }
  return clients.get(actor);
}

export function getReference(actor, path) {
  return doc(getClient(actor), path);
}

/** Merges each value into the document at its path without the rules. Null deletes the document. */
export function writeAsServer(documentsByPath) {
  return environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documentsByPath)) {
      if (data === null) batch.delete(doc(firestore, path));
      else batch.set(doc(firestore, path), data, { merge: true });
    }
    return batch.commit();
  });
}

/** "owner" owns the documents under test. "otherMember" has the group's owner role, which grants no access. */
export function seedGroup() {
  const membership = { displayName: "Sam", weightViewerIds: [], role: "member", joinedAt: new Date(0) };
  return writeAsServer({
    "groups/group1": { kind: "group", name: "Runners", memberIds: MEMBERS, code: "ABC234" },
    "groups/group1/memberships/owner": { ...membership, weightViewerIds: ["permittedViewer"] },
    "groups/group1/memberships/permittedViewer": membership,
    "groups/group1/memberships/otherMember": { ...membership, role: "owner", weightViewerIds: ["owner"] },
    "groups/group2": { kind: "pair", name: null, memberIds: ["nonMember", "formerMember"], code: "XYZ789" },
  });
}

async function getOutcome(request) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (error.code === "permission-denied") return "denied";
    throw error;
  }
}

/** Tests each operation on `path` as each actor. `allowedActors` lists, by operation, those who must succeed. */
export function testAccessMatrix({ path, data, changes = data, actors, allowedActors }) {
  const collectionPath = path.slice(0, path.lastIndexOf("/"));
  const operations = {
    get: actor => getDoc(getReference(actor, path)),
    list: actor => getDocs(collection(getClient(actor), collectionPath)),
    create: actor => setDoc(getReference(actor, path), data),
    update: actor => updateDoc(getReference(actor, path), changes),
    delete: actor => deleteDoc(getReference(actor, path)),
  };
  const cases = Object.keys(operations).flatMap(operation =>
    actors.map(actor => [operation, actor, allowedActors[operation]?.includes(actor) ? "allowed" : "denied"]),
  );

  test.each(cases)("%s by %s is %s", async (operation, actor, expectedOutcome) => {
    await writeAsServer({ [path]: operation === "create" ? null : data });
    expect(await getOutcome(operations[operation](actor))).toBe(expectedOutcome);
  });
}

export function omitField(data, fieldName) {
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== fieldName));
}
