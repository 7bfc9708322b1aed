import { convertToKcal } from "@/shared/lib/units";

import { createTestEntry } from "../../../../../test/foodFixtures";
import { summarizeDay } from "../summarizeDay";

test.each([
  { targetKcal: 400, remainingKcal: 10, isOverTarget: false },
  { targetKcal: 390, remainingKcal: 0, isOverTarget: false },
  { targetKcal: 389.6, remainingKcal: 0, isOverTarget: false },
  { targetKcal: 389, remainingKcal: -1, isOverTarget: true },
])("390 kcal against a target of $targetKcal leaves $remainingKcal", ({ targetKcal, ...expectedSummary }) => {
  expect(summarizeDay([createTestEntry(), createTestEntry()], targetKcal, "kcal")).toMatchObject(expectedSummary);
});

test.each([
  { targetKj: 1632, isOverTarget: false },
  { targetKj: 1631, isOverTarget: true },
])("twice 816 kJ against $targetKj kJ has isOverTarget $isOverTarget", ({ targetKj, isOverTarget }) => {
  const summary = summarizeDay([createTestEntry(), createTestEntry()], convertToKcal(targetKj, "kJ"), "kJ");

  expect(summary.isOverTarget).toBe(isOverTarget);
});

test("a day without entries has its whole target left", () => {
  expect(summarizeDay([], 2000, "kcal")).toMatchObject({ hasEntries: false, remainingKcal: 2000 });
});
