import * as HealthKit from "@kingstinct/react-native-healthkit";

import { convertToKg, formatWeight } from "../../lib/units";
import { createHealthStore } from "../health/createHealthStore.ios";

jest.mock("@kingstinct/react-native-healthkit", () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => ({ bundleIdentifier: "com.steadyplate.app" }),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
  saveQuantitySample: jest.fn(),
}));

const BODY_MASS = "HKQuantityTypeIdentifierBodyMass";
const TIME = new Date("2027-01-07T07:00Z");
const OWN_SAMPLE = { syncId: "user-1_2027-01-07", timeMs: TIME.getTime(), weightKg: 75.4 };
const library = jest.mocked(HealthKit);
const healthStore = createHealthStore();

function createSample(bundleIdentifier, fields) {
  const metadata = { HKMetadataKeySyncIdentifier: "sync-1" };
  return {
    uuid: "uuid-1",
    startDate: TIME,
    quantity: 75,
    metadata,
    sourceRevision: { source: { bundleIdentifier } },
    ...fields,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.queryQuantitySamples.mockResolvedValue([]);
  library.saveQuantitySample.mockResolvedValue(createSample("com.steadyplate.app"));
});

test.each([
  [0, "denied"],
  [1, "denied"],
  [2, "granted"],
])("a request that resolves to true with authorization status %i is %s", async (status, expectedAccess) => {
  library.authorizationStatusFor.mockReturnValue(status);
  expect(await healthStore.requestAccess()).toBe(expectedAccess);
});

test("requests body mass only", async () => {
  await healthStore.requestAccess();
  expect(library.requestAuthorization).toHaveBeenCalledWith({ toShare: [BODY_MASS], toRead: [BODY_MASS] });
});

test("makes no request on a device without health data", async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await healthStore.requestAccess()).toBe("unavailable");
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

test("queries the whole range, oldest first", async () => {
  await healthStore.readSamples(new Date(0), TIME);
  expect(library.queryQuantitySamples.mock.lastCall[1]).toMatchObject({
    limit: 0,
    ascending: true,
    filter: { date: { startDate: new Date(0), endDate: TIME } },
  });
});

test("converts a sample of 200 lb once", async () => {
  // Without a unit, the library returns the user's preferred one.
  library.queryQuantitySamples.mockImplementation(async (_type, { unit = "lb" }) => [
    createSample("com.example.scale", { quantity: { lb: 200, kg: 90.718474 }[unit] }),
  ]);
  const [{ weightKg }] = await healthStore.readSamples(new Date(0), TIME);
  expect([convertToKg(weightKg, "kg"), formatWeight(weightKg, "lb")]).toEqual([90.718, "200.0 lb"]);
});

test("identifies own samples by bundle identifier, not by metadata", async () => {
  library.queryQuantitySamples.mockResolvedValue([
    createSample("com.steadyplate.app"),
    createSample("com.example.scale"),
  ]);
  expect(await healthStore.readSamples(new Date(0), TIME)).toEqual([
    { id: "uuid-1", syncId: "sync-1", timeMs: TIME.getTime(), weightKg: 75 },
    { id: "uuid-1", syncId: null, timeMs: TIME.getTime(), weightKg: 75 },
  ]);
});

test("reads the sync identifier of a sample from version 1.0", async () => {
  const sample = createSample("com.steadyplate.app", { metadata: { HKSyncIdentifier: "sync-0" } });
  library.queryQuantitySamples.mockResolvedValue([sample]);
  expect(await healthStore.readSamples(new Date(0), TIME)).toMatchObject([{ syncId: "sync-0" }]);
});

test("writes kilograms with a sync identifier", async () => {
  await healthStore.writeSamples([OWN_SAMPLE]);
  const metadata = {
    HKMetadataKeySyncIdentifier: OWN_SAMPLE.syncId,
    HKMetadataKeySyncVersion: expect.any(Number),
    HKWasUserEntered: true,
  };
  expect(library.saveQuantitySample).toHaveBeenCalledWith(BODY_MASS, "kg", 75.4, TIME, TIME, metadata);
});

test("gives a later write a higher sync version", async () => {
  await healthStore.writeSamples([OWN_SAMPLE]);
  jest.advanceTimersByTime(1);
  await healthStore.writeSamples([OWN_SAMPLE]);
  const [firstVersion, secondVersion] = library.saveQuantitySample.mock.calls.map(
    call => call[5].HKMetadataKeySyncVersion,
  );
  expect(secondVersion).toBeGreaterThan(firstVersion);
});

test("rejects when the library returns no saved sample", async () => {
  library.saveQuantitySample.mockResolvedValue(undefined);
  await expect(healthStore.writeSamples([OWN_SAMPLE])).rejects.toThrow("saveQuantitySample");
});

test("deletes by UUID", async () => {
  await healthStore.deleteSamples([{ syncId: "sync-1", ids: ["uuid-1"] }]);
  expect(library.deleteObjects).toHaveBeenCalledWith(BODY_MASS, { uuids: ["uuid-1"] });
});

test("never deletes with an empty filter", async () => {
  await healthStore.deleteSamples([{ syncId: "sync-1", ids: [] }]);
  expect(library.deleteObjects).not.toHaveBeenCalled();
});
