import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createPieEntry } from "../../../../../test/foodFixtures";
import { createDayDigestStore } from "../dayDigests";
import { createFoodEntryStore } from "../foodStores";

const ENTRY = createPieEntry("2026-11-30");

function getLog(services) {
  return openStores(services).getStore(createFoodEntryStore).getState();
}

function listDigestDates(services, log = getLog(services)) {
  const { listDigests } = openStores(services).getStore(createDayDigestStore);
  return listDigests(log, "2026-11-15", "2027-01-06").map(digest => digest.date);
}

function createDigestedAccount() {
  const { services } = createTestAccount({ foodEntries: [ENTRY] });
  listDigestDates(services);
  return services;
}

test("each logged day within the range has one digest", () => {
  const dates = ["2026-11-14", "2026-11-15", "2026-12-01", "2026-12-31", "2027-01-06", "2027-01-07"];
  const { services } = createTestAccount({ foodEntries: dates.map(date => createPieEntry(date)) });

  expect(listDigestDates(services)).toEqual(dates.slice(1, -1));
});

test("a later launch reads no entries", () => {
  const services = createDigestedAccount();
  const peekPartition = jest.fn();

  expect(listDigestDates(services, { peekPartition })).toEqual([ENTRY.date]);
  expect(peekPartition).not.toHaveBeenCalled();
});

test("an entry moved to another month in a later launch updates both months", () => {
  const services = createDigestedAccount();

  getLog(services).changeItems({ deletedItems: [ENTRY], savedItems: [{ ...ENTRY, date: "2026-12-02" }] });

  expect(listDigestDates(services)).toEqual(["2026-12-02"]);
});

test("digests are returned when they cannot be stored", () => {
  const { services } = createTestAccount({ foodEntries: [ENTRY] });
  const writeRecord = () => {
    throw new Error("disk is full");
  };
  const { listDigests } = createDayDigestStore({ readRecord: () => undefined, writeRecord });

  expect(listDigests(getLog(services), ENTRY.date, ENTRY.date)).toHaveLength(1);
});
