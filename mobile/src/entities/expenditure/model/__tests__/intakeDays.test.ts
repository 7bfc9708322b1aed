import { addDays } from "@/shared/lib/calendarDate";

import { listCompleteDays } from "../intakeDays";

function listCompleteKcal(...days) {
  const intakeDays = days.map((day, index) => ({
    date: addDays("2027-01-01", index),
    ...(typeof day === "number" ? { kcal: day } : day),
  }));
  return listCompleteDays(intakeDays).map(day => day.kcal);
}

test("leaves out a day under 60% of the usual intake", () => {
  expect(listCompleteKcal(2000, 1199, 2000, 1200, 2000)).toEqual([2000, 2000, 1200, 2000]);
});

test("leaves out days under 800 kcal even when they are the majority", () => {
  expect(listCompleteKcal(120, 300, 150, 650, 799, 1900)).toEqual([1900]);
});

test("keeps a consistently low intake", () => {
  expect(listCompleteKcal(850, 800, 900)).toEqual([850, 800, 900]);
});

test("keeps a low day that the user marked complete", () => {
  expect(listCompleteKcal(2000, { kcal: 400, isComplete: true }, 2000)).toEqual([2000, 400, 2000]);
});

test("leaves out a usual day that the user marked incomplete", () => {
  expect(listCompleteKcal(2000, { kcal: 1900, isComplete: false }, 2000)).toEqual([2000, 2000]);
});
