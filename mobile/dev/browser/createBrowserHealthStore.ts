import { addDays, toCalendarDate } from "@/shared/lib/calendarDate";
import type { HealthAccess, HealthStore } from "@/shared/services/healthStore";

import { createFakeHealthStore } from "../../test/fakes/createFakeHealthStore";

/** Set this local storage key to "denied", "unavailable" or "updateRequired" to see that state. */
const ACCESS_KEY = "dev.healthAccess";
const SCALE_WEIGHTS_KG = [75.2, 75.5, 75.3, 75.7, 75.6, 75.9, 75.8];

/** An in-memory health store that holds a smart scale's readings of the past week. */
export function createBrowserHealthStore(): HealthStore {
  const healthStore = createFakeHealthStore();
  SCALE_WEIGHTS_KG.forEach((weightKg, index) =>
    healthStore.addOtherSample(`${addDays(toCalendarDate(Date.now()), -index - 1)}T07:10`, weightKg),
  );

  async function getAccess(): Promise<HealthAccess> {
    return (localStorage.getItem(ACCESS_KEY) ?? "granted") as HealthAccess;
  }

  return { ...healthStore, getAccess, requestAccess: getAccess };
}
