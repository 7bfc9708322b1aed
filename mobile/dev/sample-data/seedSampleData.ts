import {
  convertCatalogFood,
  createFoodEntryStore,
  createFoodItem,
  type FoodEntry,
  MEAL_SLOTS,
  type MealSlot,
} from "@/entities/food";
import {
  calculateTargets,
  createPlanStore,
  createProfileStore,
  createTargetsStore,
  selectProfile,
} from "@/entities/profile";
import { createRestartAnsweredStore, createWeighInStore, type WeighIn } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { addDays, type CalendarDate, getIsoWeekStart, toDayIndex, toLocalInstant } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import type { Services } from "@/shared/services";

import { SAMPLE_MEALS } from "./sampleMeals";

type SampleServices = Pick<Services, "clock" | "foodCatalog">;

const BODY = { sex: "m", age: 34, heightCm: 178, activity: 2 } as const;
const GOAL = { goalType: "lose", goalWeightKg: 72, ratePerWeekKg: 0.4 } as const;
const CURRENT_WEIGHT_KG = 75.2;
const MAX_PLAN_DAY_COUNT = 180;
const STREAK_DAY_COUNT = 12;

/** Returns a repeatable number from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

function getPlannedWeightKg(daysAgo: number): number {
  return CURRENT_WEIGHT_KG + (Math.min(daysAgo, MAX_PLAN_DAY_COUNT) * GOAL.ratePerWeekKg) / 7;
}

function createSampleWeighIn(date: CalendarDate, daysAgo: number): WeighIn {
  const driftKg = 0.45 * Math.sin(daysAgo / 9.6) + 3 * Math.sin(Math.max(daysAgo - MAX_PLAN_DAY_COUNT, 0) / 150);
  const weightKg = roundTo(getPlannedWeightKg(daysAgo) + driftKg + getNoise(daysAgo) - 0.65, 1);
  return { date, weightKg, source: "manual", createdAt: toLocalInstant(date, "07:05").getTime() };
}

function createSampleMeal({ clock, foodCatalog }: SampleServices, date: CalendarDate, slot: MealSlot): FoodEntry[] {
  const { time, meals } = SAMPLE_MEALS[slot];
  const meal = meals[Math.floor(getNoise(toDayIndex(date) * 4 + MEAL_SLOTS.indexOf(slot)) * meals.length)] ?? {};
  const createdAt = Math.min(toLocalInstant(date, time).getTime(), clock.getTimeMs() - 1000);
  return Object.entries(meal).map(([foodId, grams], index) => {
    const food = foodCatalog.getFood(foodId);
    if (food === null) throw new Error(`Sample food ${foodId} is not in the catalog`);
    const serving = food.portions.find(portion => grams % portion.grams === 0) ?? null;
    const item = createFoodItem(convertCatalogFood(food), { grams, serving }, "search");
    return { ...item, id: `sample-${date}-${slot}-${index}`, date, slot, createdAt };
  });
}

/** Fills an empty account with `dayCount` days: daily weigh-ins and meals for a subscriber, else weekly weigh-ins. */
export function seedSampleData(
  stores: AccountStores,
  services: SampleServices,
  { dayCount, isSubscriber }: { dayCount: number; isSubscriber: boolean },
): void {
  const profileState = stores.getStore(createProfileStore).getState();
  if (selectProfile(profileState) !== null) return;

  const currentDate = services.clock.getCurrentDate();
  const dates = Array.from({ length: dayCount }, (_, daysAgo) => addDays(currentDate, -daysAgo));
  const planDayCount = Math.min(dayCount - 1, MAX_PLAN_DAY_COUNT);
  const startDate = addDays(currentDate, -planDayCount);
  const startWeightKg = roundTo(getPlannedWeightKg(planDayCount), 1);
  const targets = calculateTargets({ ...BODY, ...GOAL, weightKg: startWeightKg });

  profileState.saveItems([{ ...BODY, unit: "kg", birthYear: Number(currentDate.slice(0, 4)) - BODY.age }]);
  stores
    .getStore(createPlanStore)
    .getState()
    .saveItems([{ ...GOAL, startDate, startWeightKg }]);
  stores
    .getStore(createTargetsStore)
    .getState()
    .saveItems([{ ...targets, startDate, source: "formula" }]);

  const weighIns = dates
    .map(createSampleWeighIn)
    .filter(({ date }, daysAgo) =>
      isSubscriber
        ? daysAgo < STREAK_DAY_COUNT || (daysAgo > STREAK_DAY_COUNT && getNoise(daysAgo + 0.5) > 0.12)
        : date === getIsoWeekStart(date),
    );
  stores.getStore(createWeighInStore).getState().saveItems(weighIns);
  stores.getStore(createRestartAnsweredStore).getState().setValue(true);
  if (!isSubscriber) return;

  const entries = dates.flatMap(date =>
    (date === currentDate ? MEAL_SLOTS.slice(0, 2) : MEAL_SLOTS).flatMap(slot =>
      createSampleMeal(services, date, slot),
    ),
  );
  stores.getStore(createFoodEntryStore).getState().saveItems(entries);
}
