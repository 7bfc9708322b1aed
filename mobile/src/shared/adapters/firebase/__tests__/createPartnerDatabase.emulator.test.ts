import { once } from "node:events";
import { createServer } from "node:net";

import { createGroupContract } from "@steadyplate/contracts/groups";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";

import { ConnectionError } from "@/shared/services";

import { connectEmulatorClient } from "../../../../../test/connectEmulatorClient";
import { createPartnerDatabase } from "../createPartnerDatabase";

const WEIGHT = { date: "2027-01-07", weightKg: 70 };

async function connectGroupOwner() {
  const { services, firestore, userId } = await connectEmulatorClient();
  const request = { kind: "pair", requestId: "request-1", displayName: "Sam", timeZone: "Europe/London" };
  const { groupId } = await services.cloudFunctions.callFunction(createGroupContract, request);
  return { database: createPartnerDatabase(firestore), member: { groupId, userId } };
}

test("getMembership returns an update at once, although a listener has cached the document", async () => {
  const { database, member } = await connectGroupOwner();
  let unsubscribe;
  await new Promise(
    (onValue, onError) => (unsubscribe = database.subscribeToMemberships(member.groupId, { onValue, onError })),
  );
  const update = { displayName: "Samantha", timeZone: "Asia/Tokyo", nextCheckInDate: "2027-01-11" };
  await database.updateMembership(member, update);
  expect(await database.getMembership(member)).toMatchObject({
    ...update,
    role: "owner",
    joinedAt: expect.any(Number),
  });
  unsubscribe();
});

test("getMembership returns null to a user outside the group", async () => {
  const { member } = await connectGroupOwner();
  const { firestore } = await connectEmulatorClient();
  expect(await createPartnerDatabase(firestore).getMembership(member)).toBeNull();
});

test("a write that the rules deny rejects with the refusal", async () => {
  const { database, member } = await connectGroupOwner();
  await expect(database.writeSharedWeight(member, WEIGHT)).rejects.toMatchObject({ code: "permission-denied" });
});

test.each([
  ["deleting a missing day", (database, member) => database.writeSharedDay(member, "2027-01-07", null)],
  ["deleting a missing weight", (database, member) => database.writeSharedWeight(member, null)],
  ["revoking a former member's access", (database, member) => database.setWeightAccess(member, "former", false)],
])("%s succeeds, so the write can be repeated", async (_, sendWrite) => {
  const { database, member } = await connectGroupOwner();
  await expect(sendWrite(database, member)).resolves.toBeUndefined();
});

test("a write to an unreachable server rejects with ConnectionError instead of waiting in the SDK", async () => {
  const server = createServer(socket => socket.destroy()).listen(0, "127.0.0.1");
  await once(server, "listening");
  const app = initializeApp({ projectId: "demo-unreachable" }, "unreachable");
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, "127.0.0.1", server.address().port);
  try {
    const write = createPartnerDatabase(firestore).writeSharedWeight({ groupId: "pair", userId: "sam" }, WEIGHT);
    await expect(write).rejects.toBeInstanceOf(ConnectionError);
  } finally {
    await deleteApp(app);
    server.close();
  }
});
