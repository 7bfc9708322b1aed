import { findPortionErrors } from "../findPortionErrors";

function createSausage(grams) {
  return {
    id: "07968",
    name: "Kielbasa",
    detail: "Grilled",
    category: "meat" as const,
    foodGroupCode: "0700",
    per100g: { kcal: 337, proteinG: 12, carbsG: 5, fatG: 30 },
    portions: [{ label: "link", grams }],
  };
}

test("accepts a plausible default portion", () => {
  expect(findPortionErrors([createSausage(85)])).toEqual([]);
});

test("reports a default portion that is too large for its category", () => {
  expect(findPortionErrors([createSausage(367)])).toEqual(["07968 Kielbasa (Grilled), meat: link, 367 g, 1237 kcal"]);
});

test("reports a default portion that is too small for its category", () => {
  expect(findPortionErrors([createSausage(2)])).toHaveLength(1);
});
