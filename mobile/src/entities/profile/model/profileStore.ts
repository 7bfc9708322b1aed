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
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

export const ACTIVITY_LEVELS = [1, 2, 3, 4, 5] as const;
const PROFILE_KEY = "current";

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

/** Holds at most one item. It is a collection so that private sync treats it like the other synced stores. */
export function createProfileStore(storage: RecordStorage): CollectionStore<Profile> {
  return createCollectionStore(storage, {
    name: "profile",
    itemSchema: profileSchema,
    version: 2,
    migrations: { 2: migrateProfileToVersion2 },
    getPartitionName: () => PROFILE_KEY,
    getItemKey: () => PROFILE_KEY,
  });
}

export function selectProfile(state: CollectionState<Profile>): Profile | null {
  return state.getPartition(PROFILE_KEY)[0] ?? null;
}

export function useProfile(): Profile {
  const profile = useAccountStore(createProfileStore, selectProfile);
  if (profile === null) throw new Error("useProfile requires completed onboarding");
  return profile;
}
