import { setTimeZone } from "../../../../test/setTimeZone";
import { startSyncFixture } from "./startSyncFixture";

/** `samples` maps local times to another app's kilograms. */
async function syncSamples(samples, accountOptions) {
  const fixture = startSyncFixture(accountOptions);
  for (const [localTime, weightKg] of Object.entries(samples)) fixture.healthStore.addOtherSample(localTime, weightKg);
  await fixture.enableSync();
  return fixture;
}

test("fills a missed day from its earliest sample", async () => {
  const fixture = await syncSamples({ "2027-01-05T21:00": 71.5, "2027-01-05T07:00": 70.2 });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70.2]]);
});

test("prefers 07:10 to 00:20", async () => {
  const fixture = await syncSamples({ "2027-01-05T00:20": 71.5, "2027-01-05T07:10": 70.2 });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70.2]]);
});

test("fills a day without a morning sample from 00:20", async () => {
  const fixture = await syncSamples({ "2027-01-05T00:20": 71.5 });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 71.5]]);
});

test("does not fill from 00:20 before that morning has ended", async () => {
  const fixture = await syncSamples({ "2027-01-07T00:20": 71.5 }, { time: "2027-01-07T06:00" });
  expect(fixture.listWeighIns()).toEqual([]);
});

test("stores a sample of 200 lb as 90.718 kg", async () => {
  const fixture = await syncSamples({ "2027-01-05T07:00": 200 * 0.45359237 }, { profile: { unit: "lb" } });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 90.718]]);
});

test("dates a sample by the local day", async () => {
  setTimeZone("Pacific/Auckland");
  const fixture = await syncSamples({ "2027-01-05T06:00": 70 });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70]]);
});

test("skips an implausible sample", async () => {
  const fixture = await syncSamples({ "2027-01-05T06:00": 4.5, "2027-01-05T07:00": 70 });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70]]);
});

test("does not write a filled reading back", async () => {
  const fixture = await syncSamples({ "2027-01-05T07:00": 70 });
  fixture.healthStore.samples = [];
  await fixture.enableSync();
  expect(fixture.listOwnSamples()).toEqual([]);
});

test("never overwrites a reading", async () => {
  const fixture = await syncSamples({ "2027-01-05T07:00": 72 }, { weights: { "2027-01-05": 70 } });
  expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70]]);
});

test("never overwrites a reading that was saved during the query", async () => {
  const fixture = startSyncFixture();
  fixture.healthStore.addOtherSample("2027-01-07T07:00", 72);
  jest.spyOn(fixture.healthStore, "readSamples").mockImplementationOnce(async () => {
    void fixture.saveWeights({ "2027-01-07": 70 });
    return fixture.healthStore.samples;
  });
  await fixture.enableSync();
  expect(fixture.listWeighIns()).toEqual([["2027-01-07", 70]]);
});

test("never restores a deleted day", async () => {
  const fixture = await syncSamples({ "2027-01-05T07:00": 70 });
  await fixture.deleteWeighIn("2027-01-05");
  await fixture.restartApp();
  expect(fixture.listWeighIns()).toEqual([]);
});

test("never restores a day that was deleted while sync was off", async () => {
  const fixture = await syncSamples({ "2027-01-05T07:00": 70 });
  await fixture.disableSync();
  await fixture.deleteWeighIn("2027-01-05");
  await fixture.enableSync();
  expect(fixture.listWeighIns()).toEqual([]);
});

describe("after an import", () => {
  let fixture;
  beforeEach(async () => {
    fixture = await syncSamples({});
    await fixture.saveWeights({ "2027-01-04": 80, "2027-01-05": 81 }, "import");
    fixture.healthStore.addOtherSample("2027-01-05T07:00", 70);
  });

  test("its undo lets the dates be filled", async () => {
    await fixture.undoImport();
    expect(fixture.listWeighIns()).toEqual([["2027-01-05", 70]]);
  });

  test("its undo removes its samples, also on a date that is then filled", async () => {
    await fixture.undoImport();
    expect(fixture.listOwnSamples()).toEqual([]);
  });

  test("one deleted weigh-in of it is not restored", async () => {
    await fixture.deleteWeighIn("2027-01-05", "import");
    expect(fixture.listWeighIns()).toEqual([["2027-01-04", 80]]);
  });
});

describe("for a free user", () => {
  const SAMPLES = { "2026-12-31T07:00": 71, "2027-01-01T07:00": 72, "2027-01-04T07:00": 73, "2027-01-05T07:00": 74 };
  const NEXT_MONDAY = { isSubscriber: false, time: "2027-01-11T12:30" };
  const listDates = fixture => fixture.listWeighIns().map(([date]) => date);

  test("leaves the current week empty", async () => {
    expect(listDates(await syncSamples(SAMPLES, { isSubscriber: false }))).toEqual(["2026-12-31"]);
  });

  test("fills one day of each empty past ISO week", async () => {
    expect(listDates(await syncSamples(SAMPLES, NEXT_MONDAY))).toEqual(["2026-12-31", "2027-01-04"]);
  });

  test("adds nothing to a week with a weigh-in", async () => {
    const fixture = await syncSamples(SAMPLES, { ...NEXT_MONDAY, weights: { "2027-01-06": 70 } });
    expect(listDates(fixture)).toEqual(["2026-12-31", "2027-01-06"]);
  });

  test("leaves a week empty after its reading is deleted", async () => {
    const fixture = await syncSamples(SAMPLES, NEXT_MONDAY);
    await fixture.deleteWeighIn("2027-01-04");
    expect(listDates(fixture)).toEqual(["2026-12-31"]);
  });
});
