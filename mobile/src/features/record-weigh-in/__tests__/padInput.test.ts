import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { addDays } from "@/shared/lib/calendarDate";
import { formatCompactWeight, parseWeightInput } from "@/shared/lib/units";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { applyPadKey, DELETE_KEY } from "../model/padInput";

test.each([
  ["the first digit replaces the prefill", ["6"], "6"],
  ["the delete key shortens the prefill", [DELETE_KEY, "2"], "75.2"],
  ["a second decimal is ignored", [..."70.25"], "70.2"],
  ["a second decimal mark is ignored", [..."70..2"], "70.2"],
  ["a fourth digit is ignored", [..."1505"], "150"],
  ["a leading zero is ignored", [..."070"], "70"],
  ["a comma is a decimal mark", [..."70,2"], "70,2"],
  ["deleting every digit does not restore the prefill", ["7", DELETE_KEY, DELETE_KEY], ""],
])("%s", (_, keys, expected) => {
  expect(keys.reduce((text, key) => applyPadKey(text, "75.4", key, "kg"), null)).toBe(expected);
});

test.each([
  ["the third digit starts the pounds", [..."1112.5"], "11 12.5"],
  ["the digit after 7, 8 or 9 starts the pounds", [..."913"], "9 13"],
  ["the decimal key ends the stone", [..."6.4"], "6 4"],
  ["a repeated decimal key is ignored", [..."11..4"], "11 4"],
  ["a third digit of pounds is ignored", [..."11123"], "11 12"],
  ["the delete key shortens the pounds of the prefill", [DELETE_KEY, "3"], "11 13"],
])("in stone, %s", (_, keys, expected) => {
  expect(keys.reduce((text, key) => applyPadKey(text, "11 12", key, "st"), null)).toBe(expected);
});

test.each([
  ["70,2", "kg", 70.2],
  ["70.2", "kg", 70.2],
  ["70.", "kg", 70],
  ["20", "kg", 20],
  ["400", "kg", 400],
  ["200", "lb", 90.718],
  ["", "kg", null],
  ["19.9", "kg", null],
  ["400.1", "kg", null],
  ["44.0", "lb", null],
  ["881.9", "lb", null],
])("parses %p %s as %p", (text, unit, expectedKg) => {
  expect(parseWeightInput({ major: text }, unit)).toBe(expectedKg);
});

test("every pound value from 44.1 to 881.8 survives storage", () => {
  const texts = Array.from({ length: 8818 - 441 + 1 }, (_, index) => ((441 + index) / 10).toFixed(1));
  const weights = texts.map((text, index) => [addDays("2000-01-01", index), parseWeightInput({ major: text }, "lb")]);
  const { services } = createTestAccount({ weights: Object.fromEntries(weights) });

  const weighIns = selectAllWeighIns(openStores(services).getStore(createWeighInStore).getState());

  expect(weighIns.map(weighIn => formatCompactWeight(weighIn.weightKg, "lb"))).toEqual(texts);
});
