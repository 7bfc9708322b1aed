import { shallow } from "zustand/vanilla/shallow";

import { createProfileStore, selectProfile } from "@/entities/profile";
import { createWeighInStore, getCurrentWeight, selectRecentWeighIns } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { readGoalHistory } from "./goalHistory";
import { saveCalculatedTargets } from "./saveTargets";
import { getTargetInputs } from "./targetInputs";
import { targetBasisSchema } from "./targetsStore";

/** Recalculates the latest targets if a merge has combined them with the plan or the profile of another phone. */
export function reconcileTargets(stores: AccountStores, currentDate: CalendarDate): void {
  const profile = selectProfile(stores.getStore(createProfileStore).getState());
  const history = readGoalHistory(stores);
  const plan = history.plans.at(-1);
  const targets = history.targets.at(-1);
  if (!profile || !plan || !targets?.basis) return;

  // With an earlier date, from a wrong clock, the save would delete the targets that start after it.
  const date = currentDate > targets.startDate ? currentDate : targets.startDate;
  const weighIns = selectRecentWeighIns(stores.getStore(createWeighInStore).getState());
  const inputs = getTargetInputs({ profile, plan, targets }, getCurrentWeight(weighIns, plan, date).weightKg, date);
  if (!shallow(targetBasisSchema.parse(inputs), targets.basis)) saveCalculatedTargets(stores, inputs, date);
}
