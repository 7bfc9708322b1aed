import { setTimeZone } from "../../../../../test/setTimeZone";
import { getMealSlot } from "../mealTarget";

test.each([
  ["03:59", "snack"],
  ["04:00", "breakfast"],
  ["10:59", "breakfast"],
  ["11:00", "lunch"],
  ["14:59", "lunch"],
  ["15:00", "snack"],
  ["16:59", "snack"],
  ["17:00", "dinner"],
  ["21:59", "dinner"],
  ["22:00", "snack"],
])("the slot at %s is %s", (time, expectedSlot) => {
  expect(getMealSlot(new Date(`2027-01-07T${time}`).getTime())).toBe(expectedSlot);
});

test("the slot follows the phone's time zone", () => {
  setTimeZone("Pacific/Auckland");

  expect(getMealSlot(Date.UTC(2027, 0, 6, 18))).toBe("breakfast");
});
