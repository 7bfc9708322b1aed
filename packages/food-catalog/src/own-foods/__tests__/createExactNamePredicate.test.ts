import { createExactNamePredicate } from "../..";

test.each([
  ["cheese", "Cheese"],
  ["2 protein cookies", "Protein cookie"],
  ["five guys burger", "Five Guys burger"],
])("accepts %j as the name %j", (query, name) => {
  expect(createExactNamePredicate(query)({ name })).toBe(true);
});

test.each([
  ["cheese", "Cheese pizza"],
  ["cheese pizza", "Cheese"],
  ["water", "Oatmeal"],
])("rejects %j as the name %j", (query, name) => {
  expect(createExactNamePredicate(query)({ name })).toBe(false);
});
