import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import {
  DECIMAL_WEIGHT_UNITS,
  ENERGY_UNITS,
  FOOD_UNITS,
  getDefaultHeightUnit,
  HEIGHT_UNITS,
  WEIGHT_UNITS,
} from "@/shared/lib/units";
import {
  type CollectionState,
  type CollectionStore,
  createSingleItemStore,
  type RecordStorage,
  selectSingleItem,
} from "@/shared/storage";

export const ACTIVITY_LEVELS = [1, 2, 3, 4, 5] as const;

const profileSchema = z.object({
  /** The weight unit. It keeps its version 1 name, which older apps read from the cloud copy. */
  unit: z.enum(WEIGHT_UNITS),
  heightUnit: z.enum(HEIGHT_UNITS),
  foodUnit: z.enum(FOOD_UNITS),
  energyUnit: z.enum(ENERGY_UNITS),
  sex: z.enum(["m", "f"]),
  birthYear: z.int(),
  heightCm: z.number(),
  activity: z.literal(ACTIVITY_LEVELS),
});
export type Profile = z.infer<typeof profileSchema>;

/** In version 1, `unit` also selected the height unit, and food was always in g and kcal. */
function migrateProfileToVersion2(item: unknown): unknown {
  const profile = z.looseObject({ unit: z.enum(DECIMAL_WEIGHT_UNITS) }).parse(item);
  return { heightUnit: getDefaultHeightUnit(profile.unit), foodUnit: "g", energyUnit: "kcal", ...profile };
}

export function createProfileStore(storage: RecordStorage): CollectionStore<Profile> {
  return createSingleItemStore(storage, {
    name: "profile",
    itemSchema: profileSchema,
    version: 2,
    migrations: { 2: migrateProfileToVersion2 },
  });
}

export function selectProfile(state: CollectionState<Profile>): Profile | null {
  return selectSingleItem(state);
}

export function useProfile(): Profile {
  const profile = useAccountStore(createProfileStore, selectProfile);
  if (profile === null) throw new Error("useProfile requires completed onboarding");
  return profile;
}
