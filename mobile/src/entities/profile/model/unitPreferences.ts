import { useAccountStore } from "@/shared/account";
import { METRIC_UNITS, type Units } from "@/shared/lib/units";
import { type CollectionState, memoizeSelector } from "@/shared/storage";

import { createProfileStore, type Profile, selectProfile } from "./profileStore";

/** Returns metric units until onboarding has saved a profile. */
export const selectUnits = memoizeSelector((state: CollectionState<Profile>): Units => {
  const profile = selectProfile(state);
  if (profile === null) return METRIC_UNITS;
  const { unit, heightUnit, foodUnit, energyUnit } = profile;
  return { weightUnit: unit, heightUnit, foodUnit, energyUnit };
});

export function useUnits(): Units {
  return useAccountStore(createProfileStore, selectUnits);
}

export function toProfileUnits({ weightUnit, ...otherUnits }: Units): Pick<Profile, "unit" | keyof typeof otherUnits> {
  return { unit: weightUnit, ...otherUnits };
}
