import fc from "fast-check";

import { addDays } from "@/shared/lib/calendarDate";

import { createTestServices } from "../../../../test/createTestServices";
import { setTimeZone } from "../../../../test/setTimeZone";
import { startSyncFixture } from "./startSyncFixture";

const TODAY = "2027-01-07";
const TEN_YEARS_OF_WEIGHTS = Object.fromEntries(
  Array.from({ length: 3650 }, (_, index) => [addDays(TODAY, -index), 70]),
);
let fixture;

beforeEach(async () => {
  fixture = startSyncFixture();
  await fixture.enableSync();
});

test("writes a weigh-in at the time of entry", async () => {
  await fixture.saveWeights({ [TODAY]: 70.4 });
  expect(fixture.healthStore.samples).toMatchObject([
    { timeMs: new Date("2027-01-07T12:30").getTime(), weightKg: 70.4 },
  ]);
});

test("writes a backdated weigh-in on the morning of its date", async () => {
  await fixture.saveWeights({ "2027-01-02": 70.4 });
  expect(new Date(fixture.healthStore.samples[0].timeMs)).toEqual(new Date("2027-01-02T07:00"));
});

test("never writes a time in the future", async () => {
  await fixture.saveWeights({ "2027-01-08": 70.4 });
  expect(fixture.healthStore.samples[0].timeMs).toBe(fixture.services.clock.getTimeMs());
});

test("an edit of 0.1 lb replaces the sample", async () => {
  await fixture.saveWeights({ [TODAY]: 90.718 });
  await fixture.saveWeights({ [TODAY]: 90.764 });
  expect(fixture.listOwnSamples()).toEqual([[TODAY, 90.764]]);
});

test("a deletion removes the own sample only", async () => {
  await fixture.saveWeights({ [TODAY]: 70 });
  fixture.healthStore.addOtherSample("2027-01-07T07:00", 72);
  await fixture.deleteWeighIn(TODAY);
  expect(fixture.healthStore.samples).toMatchObject([{ weightKg: 72 }]);
});

test("a deletion finds a sample that was written in another time zone", async () => {
  setTimeZone("Pacific/Kiritimati");
  await fixture.saveWeights({ "2027-01-02": 70 });
  setTimeZone("Pacific/Pago_Pago");
  await fixture.deleteWeighIn("2027-01-02");
  expect(fixture.healthStore.samples).toEqual([]);
});

test("does not duplicate a reading that another app has already stored", async () => {
  fixture.healthStore.addOtherSample("2025-05-01T06:50", 70.43);
  await fixture.saveWeights({ "2025-05-01": 70.4 }, "import");
  expect(fixture.listOwnSamples()).toEqual([]);
});

test("a correction to the scale's value removes the own sample", async () => {
  await fixture.saveWeights({ [TODAY]: 74 });
  fixture.healthStore.addOtherSample("2027-01-07T07:00", 70.43);
  await fixture.saveWeights({ [TODAY]: 70.4 });
  expect(fixture.healthStore.samples).toMatchObject([{ weightKg: 70.43 }]);
});

test("an equal sample that the scale stores later removes the own sample", async () => {
  await fixture.saveWeights({ "2027-01-06": 70.4 });
  fixture.healthStore.addOtherSample("2027-01-06T07:00", 70.43);
  await fixture.restartApp();
  expect(fixture.healthStore.samples).toMatchObject([{ weightKg: 70.43 }]);
});

test("a start removes the duplicate that an edit in version 1.0 left", async () => {
  await fixture.saveWeights({ "2027-01-06": 70.4 });
  fixture.healthStore.samples.push({ ...fixture.healthStore.samples[0], id: "duplicate", weightKg: 74 });
  await fixture.restartApp();
  expect(fixture.listOwnSamples()).toEqual([["2027-01-06", 70.4]]);
});

test("a deletion removes a sample that cannot be read back", async () => {
  await fixture.saveWeights({ "2025-05-01": 70 });
  jest.spyOn(fixture.healthStore, "readSamples").mockResolvedValue([]);
  await fixture.deleteWeighIn("2025-05-01");
  expect(fixture.healthStore.samples).toEqual([]);
});

test("makes no health store call while sync is off", async () => {
  await fixture.disableSync();
  const getAccess = jest.spyOn(fixture.healthStore, "getAccess");
  await fixture.saveWeights({ [TODAY]: 70 });
  await fixture.restartApp();
  expect(getAccess).not.toHaveBeenCalled();
});

test("writes nothing in the background", async () => {
  await fixture.setLifecycleState("background");
  await fixture.saveWeights({ [TODAY]: 70 });
  expect(fixture.listOwnSamples()).toEqual([]);
});

test("defers a write from the background to the next foreground", async () => {
  await fixture.setLifecycleState("background");
  await fixture.saveWeights({ [TODAY]: 70 });
  await fixture.setLifecycleState("active");
  expect(fixture.listOwnSamples()).toEqual([[TODAY, 70]]);
});

async function saveWeightWithFailedWrite() {
  jest.spyOn(fixture.healthStore, "writeSamples").mockRejectedValueOnce(new Error("Write failed"));
  await fixture.saveWeights({ [TODAY]: 70 });
}

test("a failed write stores no sample", async () => {
  await saveWeightWithFailedWrite();
  expect(fixture.listOwnSamples()).toEqual([]);
});

test("retries a failed write after a restart", async () => {
  await saveWeightWithFailedWrite();
  await fixture.restartApp();
  expect(fixture.listOwnSamples()).toEqual([[TODAY, 70]]);
});

test("writes an edit that was made during a write", async () => {
  const { writeSamples } = fixture.healthStore;
  jest.spyOn(fixture.healthStore, "writeSamples").mockImplementationOnce(samples => {
    void fixture.saveWeights({ [TODAY]: 71 });
    return writeSamples(samples);
  });
  await fixture.saveWeights({ [TODAY]: 70 });
  expect(fixture.listOwnSamples()).toEqual([[TODAY, 71]]);
});

test("writes an import of ten years in batches of at most a year", async () => {
  const writeSamples = jest.spyOn(fixture.healthStore, "writeSamples");
  await fixture.saveWeights(TEN_YEARS_OF_WEIGHTS, "import");
  expect(fixture.listOwnSamples()).toHaveLength(3650);
  expect(Math.max(...writeSamples.mock.calls.map(([samples]) => samples.length))).toBe(366);
});

test("a start with ten years synced reads 30 days and writes nothing", async () => {
  await fixture.saveWeights(TEN_YEARS_OF_WEIGHTS, "import");
  const readSamples = jest.spyOn(fixture.healthStore, "readSamples");
  const writeSamples = jest.spyOn(fixture.healthStore, "writeSamples");
  await fixture.restartApp();
  expect(readSamples.mock.calls).toEqual([[new Date("2026-12-09T00:00"), new Date("2027-01-07T12:30")]]);
  expect(writeSamples).not.toHaveBeenCalled();
});

describe("with empty storage and the same health store", () => {
  async function startOtherFixture(userId) {
    const otherFixture = startSyncFixture({
      services: { ...createTestServices({ userId }), healthStore: fixture.healthStore },
    });
    await otherFixture.enableSync();
    return otherFixture;
  }

  test("a cloud restore rewrites no sample", async () => {
    await fixture.saveWeights(TEN_YEARS_OF_WEIGHTS);
    const writeSamples = jest.spyOn(fixture.healthStore, "writeSamples");
    await (await startOtherFixture("user-1")).saveWeights(TEN_YEARS_OF_WEIGHTS);
    expect(writeSamples.mock.calls.flat(2)).toEqual([]);
  });

  test("own samples are neither imported nor deleted", async () => {
    await fixture.saveWeights({ "2027-01-05": 70 });
    const otherFixture = await startOtherFixture("user-1");
    expect([otherFixture.listWeighIns(), otherFixture.listOwnSamples()]).toEqual([[], [["2027-01-05", 70]]]);
  });

  test("another account does not duplicate an equal reading", async () => {
    await fixture.saveWeights({ [TODAY]: 70 });
    await (await startOtherFixture("user-2")).saveWeights({ [TODAY]: 70 });
    expect(fixture.listOwnSamples()).toEqual([[TODAY, 70]]);
  });

  test("another account's deletion keeps the first account's sample", async () => {
    await fixture.saveWeights({ [TODAY]: 70 });
    const otherFixture = await startOtherFixture("user-2");
    await otherFixture.saveWeights({ [TODAY]: 90 });
    await otherFixture.deleteWeighIn(TODAY);
    expect(fixture.listOwnSamples()).toEqual([[TODAY, 70]]);
  });
});

test("the samples equal the weigh-ins after any sequence of changes, failures, restarts and toggles", async () => {
  const operations = {
    save: (date, weightKg) => fixture.saveWeights({ [date]: weightKg }),
    delete: date => fixture.deleteWeighIn(date),
    fail: () => jest.spyOn(fixture.healthStore, "writeSamples").mockRejectedValueOnce(new Error("Write failed")),
    restart: () => fixture.restartApp(),
    enable: () => fixture.enableSync(),
    disable: () => fixture.disableSync(),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.constantFrom("2025-06-01", "2026-12-31", "2027-01-01", TODAY),
    fc.integer({ min: 60, max: 90 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }), async steps => {
      fixture = startSyncFixture();
      for (const [name, date, weightKg] of steps) await operations[name](date, weightKg);
      jest.restoreAllMocks();
      await fixture.enableSync();
      expect(fixture.listOwnSamples()).toEqual(fixture.listWeighIns());
    }),
    { seed: 9 },
  );
});
