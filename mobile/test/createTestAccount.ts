import { createFoodEntryStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createSubscriptionStore } from "@/entities/subscription";
import { createTargetsStore } from "@/entities/targets";
import { createWeighInStore } from "@/entities/weight";
import { createAccountStores } from "@/shared/account";
import { getDefaultHeightUnit } from "@/shared/lib/units";

import { createTestServices } from "./createTestServices";

const PROFILE = {
  unit: "kg",
  foodUnit: "g",
  energyUnit: "kcal",
  sex: "f",
  birthYear: 1997,
  heightCm: 165,
  activity: 2,
};
const PLAN = { goalType: "lose", goalWeightKg: 65, ratePerWeekKg: 0.5, startDate: "2027-01-04", startWeightKg: 70 };
const TARGETS = { startDate: "2027-01-04", kcal: 2000, proteinG: 128, carbsG: 247, fatG: 56, source: "manual" };
export const ACTIVE_SUBSCRIPTION = { status: "active", plan: "year", expiresAt: Date.UTC(2099, 0) };

/** Stores an onboarded account. `weights` maps dates to kilograms. */
export function createTestAccount({
  time,
  services = createTestServices({ time }),
  isSubscriber = true,
  isSubscriptionStored = true,
  profile,
  plan,
  targets,
  weights = {},
  foodEntries = [],
} = {}) {
  const stores = openStores(services);
  const saveItems = (createStore, items) => stores.getStore(createStore).getState().saveItems(items);
  saveItems(createProfileStore, [{ ...PROFILE, heightUnit: getDefaultHeightUnit(profile?.unit ?? "kg"), ...profile }]);
  saveItems(createPlanStore, [{ ...PLAN, chosenRatePerWeekKg: plan?.ratePerWeekKg ?? PLAN.ratePerWeekKg, ...plan }]);
  saveItems(createTargetsStore, [{ ...TARGETS, ...targets }]);
  saveItems(
    createWeighInStore,
    Object.entries(weights).map(([date, weightKg]) => ({ date, weightKg, source: "manual", createdAt: 0 })),
  );
  saveItems(createFoodEntryStore, foodEntries);
  const subscription = isSubscriber ? ACTIVE_SUBSCRIPTION : null;
  if (isSubscriptionStored) stores.getStore(createSubscriptionStore).getState().setValue(subscription);
  return { services, stores };
}

/** Opens the signed-in account's stores from storage, as the next start of the app would. */
export function openStores(services) {
  return createAccountStores(services.auth.getCurrentUser().id, services);
}
