import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { auth, createUserId } from "../emulators";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createAuthUser() {
  const { uid, email } = await auth.createUser({ uid: createUserId(), email: createEmail(), emailVerified: true });
  return { userId: uid, email };
}

/** Returns the path and fields of every document in every collection as JSON text. */
export async function dumpDatabase() {
  const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: projectId } = process.env;
  const response = await fetch(`http://${host}/v1/projects/${projectId}/databases/(default)/documents:runQuery`, {
    method: "POST",
    headers: { Authorization: "Bearer owner" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery failed with status ${response.status}`);
  return response.text();
}

export function dumpLogs(services) {
  return JSON.stringify(services.logger.logError.mock.calls);
}

export async function getFunctionUrl(functionName) {
  const { functions } = await (await fetch(`http://${process.env.FIREBASE_EMULATOR_HUB}/emulators`)).json();
  if (functions === undefined) throw new Error("The Functions emulator is not running");
  return `http://127.0.0.1:${functions.port}/${process.env.GCLOUD_PROJECT}/us-central1/${functionName}`;
}

const isolatedApps = [];
afterAll(() => Promise.all(isolatedApps.map(deleteApp)));

/** Returns an empty database, for behaviour that reads or limits across all accounts. */
export function createIsolatedFirestore() {
  const projectId = `demo-${createUserId().slice(0, 20)}`;
  const app = initializeApp({ projectId }, projectId);
  isolatedApps.push(app);
  return getFirestore(app);
}
