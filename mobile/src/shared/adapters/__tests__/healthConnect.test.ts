import { openURL } from "expo-linking";
import { Platform } from "react-native";
import * as HealthConnect from "react-native-health-connect";

// The extension selects the Android file under both Jest presets.
import { createHealthStore } from "../health/createHealthStore.ts";

jest.mock("expo-application", () => ({ applicationId: "com.steadyplate.app" }));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("react-native-health-connect", () => ({
  ...jest.requireActual("react-native-health-connect/src/constants"),
  ...jest.requireActual("react-native-health-connect/src/types/metadata.types"),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  insertRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const READ = { accessType: "read", recordType: "Weight" };
const WRITE = { accessType: "write", recordType: "Weight" };
const TIME = new Date("2027-01-07T07:00:00.123Z");
const library = jest.mocked(HealthConnect);
const healthStore = createHealthStore();

function createRecord(id, dataOrigin = "com.example.scale") {
  return {
    // Instant.toString() prints up to nine fraction digits.
    time: "2027-01-07T07:00:00.123456789Z",
    weight: { inKilograms: 90.718474, inPounds: 200 },
    metadata: { id, dataOrigin, clientRecordId: "sync-1" },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockResolvedValue([]);
});

test.each([
  [1, "unavailable"],
  [2, "updateRequired"],
])("SDK status %i is %s, and creates no client", async (sdkStatus, expectedAccess) => {
  library.getSdkStatus.mockResolvedValue(sdkStatus);
  expect(await healthStore.requestAccess()).toBe(expectedAccess);
  expect(library.initialize).not.toHaveBeenCalled();
});

test.each([
  ["granted", [READ, WRITE]],
  ["denied", [READ]],
  ["denied", [WRITE, { accessType: "read", recordType: "Steps" }]],
  ["denied", []],
])("access is %s after the user grants %j", async (expectedAccess, permissions) => {
  library.requestPermission.mockImplementation(async () =>
    library.getGrantedPermissions.mockResolvedValue(permissions),
  );
  expect(await healthStore.requestAccess()).toBe(expectedAccess);
  expect(library.requestPermission).toHaveBeenCalledWith([READ, WRITE]);
});

test("initializes the client before it reads permissions", async () => {
  await healthStore.getAccess();
  expect(library.initialize.mock.invocationCallOrder[0]).toBeLessThan(
    library.getGrantedPermissions.mock.invocationCallOrder[0],
  );
});

test.each([null, ""])("reads pages until the token is %p", async lastPageToken => {
  library.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === "page-2"
      ? { records: [createRecord("b")], pageToken: lastPageToken }
      : { records: [createRecord("a")], pageToken: "page-2" },
  );
  expect((await healthStore.readSamples(new Date(0), TIME)).map(sample => sample.id)).toEqual(["a", "b"]);
});

test("reads kilograms, and identifies own records by data origin", async () => {
  library.readRecords.mockResolvedValue({ records: [createRecord("a", "com.steadyplate.app"), createRecord("b")] });
  expect(await healthStore.readSamples(new Date(0), TIME)).toEqual([
    { id: "a", syncId: "sync-1", timeMs: TIME.getTime(), weightKg: 90.718474 },
    { id: "b", syncId: null, timeMs: TIME.getTime(), weightKg: 90.718474 },
  ]);
});

test("writes a manual record with a client id and the current time as its version", async () => {
  await healthStore.writeSamples([{ syncId: "sync-1", timeMs: TIME.getTime(), weightKg: 75.4 }]);
  expect(library.insertRecords).toHaveBeenCalledWith([
    {
      recordType: "Weight",
      time: "2027-01-07T07:00:00.123Z",
      weight: { value: 75.4, unit: "kilograms" },
      metadata: { clientRecordId: "sync-1", clientRecordVersion: Date.now(), recordingMethod: 3 },
    },
  ]);
});

test("makes no call for an empty write, on which the library throws", async () => {
  await healthStore.writeSamples([]);
  expect(library.insertRecords).not.toHaveBeenCalled();
});

describe("a deletion", () => {
  function deleteSamples(apiLevel, errorCode = "UNDERLYING_ERROR") {
    const clientIds = new Set(["recent", "old"]);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    library.deleteRecordsByUuids.mockImplementation(async (_type, _recordIds, deletedIds) => {
      if (!deletedIds.every(id => clientIds.has(id))) throw Object.assign(new Error(errorCode), { code: errorCode });
      deletedIds.forEach(id => clientIds.delete(id));
    });
    const deletions = [
      { syncId: "recent", ids: ["a"] },
      { syncId: "unknown", ids: [] },
      { syncId: "old", ids: [] },
    ];
    return healthStore.deleteSamples(deletions).then(() => [...clientIds]);
  }

  test("on Android 13 removes unreadable records by client id, although one id is unknown", async () => {
    expect(await deleteSamples(33)).toEqual([]);
  });

  test("on Android 14 makes one call, for the readable records", async () => {
    await deleteSamples(34);
    expect(library.deleteRecordsByUuids.mock.calls).toEqual([["Weight", [], ["recent"]]]);
  });

  test("rejects on any other error", async () => {
    await expect(deleteSamples(33, "IO_EXCEPTION")).rejects.toThrow("IO_EXCEPTION");
  });
});

test("opens Health Connect when access is denied", async () => {
  await healthStore.openSettings();
  expect(library.openHealthConnectSettings).toHaveBeenCalled();
});

test("opens the store page when Health Connect needs an update", async () => {
  library.getSdkStatus.mockResolvedValue(2);
  await healthStore.openSettings();
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining("id=com.google.android.apps.healthdata"));
});
