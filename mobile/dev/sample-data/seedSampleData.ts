import {
  convertCatalogFood,
  convertItemToIngredient,
  createFoodEntryStore,
  createFoodItem,
  createOwnFoodStore,
  createRecipeFood,
  createRecipeFoodKey,
  type Food,
  type FoodEntry,
  type FoodItem,
  MEAL_SLOTS,
  type MealSlot,
} from "@/entities/food";
import { createPlanStore, createProfileStore, selectProfile, toProfileUnits } from "@/entities/profile";
import { calculateTargets, createTargetsStore } from "@/entities/targets";
import { createRestartAnsweredStore, createWeighInStore, type WeighIn } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { addDays, type CalendarDate, getIsoWeekStart, toLocalInstant } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import { METRIC_UNITS } from "@/shared/lib/units";
import type { Services } from "@/shared/services";

import { SAMPLE_MEALS, SAMPLE_RECIPE } from "./sampleMeals";

type SampleServices = Pick<Services, "clock" | "foodCatalog">;

const BODY = { sex: "m", age: 34, heightCm: 178, activity: 2 } as const;
const GOAL = { goalType: "lose", goalWeightKg: 72, ratePerWeekKg: 0.4 } as const;
const CURRENT_WEIGHT_KG = 75.2;
const MAX_PLAN_DAY_COUNT = 180;
const STREAK_DAY_COUNT = 12;
/** These days have only a breakfast. The first is in last week on any weekday. */
const PARTLY_LOGGED_DAYS_AGO = [7, 26, 45, 71];

/** Returns a repeatable number from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

function getPlannedWeightKg(daysAgo: number): number {
  return CURRENT_WEIGHT_KG + (Math.min(daysAgo, MAX_PLAN_DAY_COUNT) * GOAL.ratePerWeekKg) / 7;
}

function createSampleWeighIn(date: CalendarDate, daysAgo: number): WeighIn {
  const driftKg = 0.15 * Math.cos(daysAgo / 9.6) + 3 * Math.sin(Math.max(daysAgo - MAX_PLAN_DAY_COUNT, 0) / 150);
  const weightKg = roundTo(getPlannedWeightKg(daysAgo) + driftKg + 0.8 * getNoise(daysAgo) - 0.65, 1);
  return { date, weightKg, source: "manual", createdAt: toLocalInstant(date, "07:05").getTime() };
}

function getCatalogFood({ foodCatalog }: SampleServices, foodId: string): Food {
  const food = foodCatalog.getFood(foodId);
  if (food === null) throw new Error(`Sample food ${foodId} is not in the catalog`);
  return convertCatalogFood(food);
}

function createSampleItem(food: Food, grams: number): FoodItem {
  const serving = food.portions.find(portion => grams % portion.grams === 0) ?? null;
  return createFoodItem(food, { grams, serving }, "search");
}

function createSampleRecipe(services: SampleServices): Food {
  const ingredients = Object.entries(SAMPLE_RECIPE.ingredients).map(([foodId, grams]) =>
    convertItemToIngredient(createSampleItem(getCatalogFood(services, foodId), grams)),
  );
  return createRecipeFood(createRecipeFoodKey(SAMPLE_RECIPE.id), { ...SAMPLE_RECIPE, ingredients });
}

function listLoggedSlots(daysAgo: number): readonly MealSlot[] {
  if (daysAgo === 0) return ["breakfast", "lunch"];
  return PARTLY_LOGGED_DAYS_AGO.includes(daysAgo) ? ["breakfast"] : MEAL_SLOTS;
}

/** The meals depend only on `daysAgo`, so that the measured expenditure is the same on any date. */
function createSampleDay(services: SampleServices, recipe: Food, date: CalendarDate, daysAgo: number): FoodEntry[] {
  return listLoggedSlots(daysAgo).flatMap(slot => {
    const { time, meals } = SAMPLE_MEALS[slot];
    const meal = meals[Math.floor(getNoise(daysAgo * 4 + MEAL_SLOTS.indexOf(slot)) * meals.length)] ?? {};
    const createdAt = Math.min(toLocalInstant(date, time).getTime(), services.clock.getTimeMs() - 1000);
    return Object.entries(meal).map(([foodId, grams], index) => {
      const food = foodId === SAMPLE_RECIPE.id ? recipe : getCatalogFood(services, foodId);
      return { ...createSampleItem(food, grams), id: `sample-${date}-${slot}-${index}`, date, slot, createdAt };
    });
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

  profileState.saveItems([
    { ...BODY, ...toProfileUnits(METRIC_UNITS), birthYear: Number(currentDate.slice(0, 4)) - BODY.age },
  ]);
  stores
    .getStore(createPlanStore)
    .getState()
    .saveItems([{ ...GOAL, chosenRatePerWeekKg: GOAL.ratePerWeekKg, startDate, startWeightKg }]);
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

  const recipe = createSampleRecipe(services);
  const entries = dates.flatMap((date, daysAgo) => createSampleDay(services, recipe, date, daysAgo));
  stores.getStore(createOwnFoodStore).getState().saveItems([recipe]);
  stores.getStore(createFoodEntryStore).getState().saveItems(entries);
}
