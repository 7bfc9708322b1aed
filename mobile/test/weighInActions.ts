import { fireEvent, screen } from "@testing-library/react-native";

import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { toLocalInstant } from "@/shared/lib/calendarDate";

import { openStores } from "./createTestAccount";
import { pressControl } from "./renderApp";

export async function typeWeight(text: string) {
  for (const key of text) await pressControl(key === "." ? "Decimal mark" : key);
}

/** Types `text` on the open pad and saves it, for `date` when given. */
export async function saveWeight(text: string, date?: string) {
  if (date) {
    await pressControl(/^Date: /);
    fireEvent(screen.getByTestId("date-time-picker"), "select", toLocalInstant(date));
  }
  await typeWeight(text);
  await pressControl("Save");
}

/** Returns the stored weights in kilograms, keyed by date. */
export function readWeights(services) {
  const weighIns = selectAllWeighIns(openStores(services).getStore(createWeighInStore).getState());
  return Object.fromEntries(weighIns.map(({ date, weightKg }) => [date, weightKg]));
}
