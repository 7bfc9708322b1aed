import { deleteExpiredSharedDays } from "../../src/features/groups/deleteExpiredSharedDays";
import { createIsolatedFirestore } from "../accounts/helpers";
import { createTestCoreServices } from "../emulators";

test.each(["groups/group1/sharedDays", "nudges"])("keeps only the last 14 days of %s", async collectionPath => {
  const services = { ...createTestCoreServices(Date.parse("2027-01-15T00:00Z")), firestore: createIsolatedFirestore() };
  const collection = services.firestore.collection(collectionPath);
  await Promise.all(["2026-06-01", "2027-01-01", "2027-01-02", "2027-01-15"].map(date => collection.add({ date })));

  await deleteExpiredSharedDays(services);

  const { docs } = await collection.orderBy("date").get();
  expect(docs.map(snapshot => snapshot.get("date"))).toEqual(["2027-01-02", "2027-01-15"]);
});
