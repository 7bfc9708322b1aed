import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import { WEIGHT_UNITS, type WeightUnit } from "@/shared/lib/weightUnits";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

export const ACTIVITY_LEVELS = [1, 2, 3, 4, 5] as const;
const PROFILE_KEY = "current";

const profileSchema = z.object({
  unit: z.enum(WEIGHT_UNITS),
  sex: z.enum(["m", "f"]),
  birthYear: z.int(),
  heightCm: z.number(),
  activity: z.literal(ACTIVITY_LEVELS),
});
export type Profile = z.infer<typeof profileSchema>;

/** Holds at most one item. It is a collection so that private sync treats it like the other synced stores. */
export function createProfileStore(storage: RecordStorage): CollectionStore<Profile> {
  return createCollectionStore(storage, {
    name: "profile",
    itemSchema: profileSchema,
    getPartitionName: () => PROFILE_KEY,
    getItemKey: () => PROFILE_KEY,
  });
}

export function selectProfile(state: CollectionState<Profile>): Profile | null {
  return state.getPartition(PROFILE_KEY)[0] ?? null;
}

export function selectWeightUnit(state: CollectionState<Profile>): WeightUnit {
  return selectProfile(state)?.unit ?? "kg";
}

export function useProfile(): Profile {
  const profile = useAccountStore(createProfileStore, selectProfile);
  if (profile === null) throw new Error("useProfile requires completed onboarding");
  return profile;
}

export function useWeightUnit(): WeightUnit {
  return useAccountStore(createProfileStore, selectWeightUnit);
}
