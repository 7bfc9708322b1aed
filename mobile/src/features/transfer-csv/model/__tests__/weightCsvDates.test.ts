import { setTimeZone } from "../../../../../test/setTimeZone";
import { EXPECTED_WEIGHTS, getChoices, parseLines, parseWeights } from "./weightCsvHelpers";

test.each([
  ["3/4/2026", "3/15/2026"],
  ["04/03/26", "15/03/26"],
  ["4-Mar-26", "15-Mar-26"],
  ["Wednesday, March 4th, 2026", "Sunday, March 15th, 2026 at 7:05 am"],
  ["20260304", "20260315"],
  ["46085", "46096"],
  ["1772625600", "1773576000000"],
  ["04/03/2026 7.12.40", "15/03/2026 8.05"],
  ["2026-03-04T23:30:00-08:00", "2026-03-15 00:30:00+1300"],
])("the dates %j and %j are read", (firstDate, secondDate) => {
  expect(parseWeights(["date;weight", `${firstDate};70.2`, `${secondDate};69.8`])).toEqual(EXPECTED_WEIGHTS);
});

test("the fraction of a serial date is its time", () => {
  expect(parseWeights(["date,weight", "46085.9,71", "46085.29,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test("a UTC time gives the phone's local date", () => {
  setTimeZone("Pacific/Auckland");
  expect(parseWeights(["date,weight", "2026-03-03T18:00:00Z,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test("midnight UTC keeps its written date", () => {
  setTimeZone("America/Los_Angeles");
  expect(parseWeights(["date,weight", "2026-03-04T00:00:00.000Z,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test.each([
  ["2026-03-03 22:05:11.642", "UTC+0900"],
  ["2026-03-03 18:40:00.000", "UTC+0530"],
  ["2026-03-05 02:00:00.244", "UTC-0500"],
  ["2026-03-05 00:00:00.000", "UTC-0500"],
  ["2026-03-04 02:00:00.000", "UTC+0000"],
  ["1772575200000", "UTC+0900"],
  ["2026-03-04 02:00:00.000", ""],
])("Samsung Health's start_time %s with time_offset %j is on 4 March", (startTime, timeOffset) => {
  setTimeZone("America/Los_Angeles");
  const lines = [
    "com.samsung.health.weight,6320001,12",
    "body_fat_mass,start_time,height,weight,update_time,time_offset,deviceuuid",
    `,${startTime},175,70.2,2026-04-01 09:00:00.000,${timeOffset},a1b2,`,
  ];
  expect(parseWeights(lines)).toEqual({ "2026-03-04": 70.2 });
});

test("dateOrder resolves an ambiguous file", () => {
  expect(parseWeights(["date,weight", "03/04/2026,70.2"], { dateOrder: "monthFirst" })).toEqual({ "2026-03-04": 70.2 });
});

test("one row with day and month swapped is skipped", () => {
  const dates = ["10/21/2026", "10/22/2026", "23/10/2026", "10/24/2026", "10/25/2026"];
  expect(parseLines(["date,weight", ...dates.map(date => `${date},70`)])).toMatchObject({
    weighIns: { length: 4 },
    skippedRows: [{ lineNumber: 4, reason: "invalidDate" }],
  });
});

test.each([
  [
    ["10/1/2026", "10/2/2026", "13/3/2026", "10/4/2026"],
    ["10 January 2026", "1 October 2026"],
  ],
  [
    ["26/12/01", "26/12/02"],
    ["26 December 2001", "1 December 2026"],
  ],
  [
    ["03.04.2026", "03.05.2026"],
    ["3 April 2026", "4 March 2026"],
  ],
])("the dates %j ask between %j", (dates, expectedLabels) => {
  expect(getChoices(["date,weight", ...dates.map(date => `${date},70`)]).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test("a swapped date that is also valid is skipped", () => {
  const dates = ["3/10/2026", "11/3/2026", "3/12/2026", "3/13/2026", "3/14/2026"];
  expect(parseLines(["date,weight", ...dates.map(date => `${date},70`)])).toMatchObject({
    weighIns: { length: 4 },
    skippedRows: [{ lineNumber: 3, reason: "swappedDate" }],
  });
});

test("a row that is only out of order is imported", () => {
  const dates = ["2026-03-10", "2026-11-04", "2026-03-12"];
  expect(parseLines(["date,weight", ...dates.map(date => `${date},70`)]).weighIns).toHaveLength(3);
});
