import { act, screen } from "@testing-library/react-native";

import { startFoodApp } from "../../../../test/foodActions";
import { createTestEntry, SOUP } from "../../../../test/foodFixtures";
import { pressControl } from "../../../../test/renderApp";
import { DayRing } from "../ui/DayRing";
import { EntryRow } from "../ui/EntryRow";

/** A render of the parent creates a new props object. Lunch and Monday are the first of their kinds. */
function getFirstProps(component) {
  return screen.UNSAFE_getAllByType(component)[0].props;
}

beforeEach(() =>
  startFoodApp("/food", { foodEntries: [createTestEntry(), createTestEntry({ ...SOUP, slot: "dinner" })] }),
);

test.each([
  ["another meal", EntryRow],
  ["another day's ring", DayRing],
])("deleting an entry does not render %s", async (_, component) => {
  const props = getFirstProps(component);

  await act(async () => screen.UNSAFE_getAllByType(EntryRow)[1].props.onDelete());

  expect(screen.UNSAFE_getAllByType(EntryRow)).toHaveLength(1);
  expect(getFirstProps(component)).toBe(props);
});

test("opening an entry does not render the rows", async () => {
  const props = getFirstProps(EntryRow);

  await pressControl(/^White rice.* kcal$/);

  expect(getFirstProps(EntryRow)).toBe(props);
});
