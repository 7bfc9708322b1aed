import { usePlans, useUnits } from "@/entities/profile";
import {
  createDismissedMilestoneStore,
  createWeighInStore,
  findNewMilestone,
  selectRecentWeighIns,
} from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatWeight, formatWeightDifference } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { selectSingleItem } from "@/shared/storage";
import { type Prompt, useRunSave } from "@/shared/ui";

export function useMilestonePrompt(): Prompt | null {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const dismissedMilestone = useAccountStore(createDismissedMilestoneStore, selectSingleItem);
  const saveItems = useAccountStore(createDismissedMilestoneStore, state => state.saveItems);
  const unit = useUnits().weightUnit;
  const note = findNewMilestone(weighIns, usePlans(), { date: useCurrentDate(), unit, dismissedMilestone });
  const runSave = useRunSave();
  if (note === null) return null;

  const { goalType, completedKg, reachedCount, milestonesKg } = note.progress;
  return {
    title: t("today.milestone.title", { weight: formatWeight(note.milestone.weightKg, unit) }),
    message: t(`today.milestone.${goalType}`, {
      distance: formatWeightDifference(completedKg, unit),
      reachedCount,
      totalCount: milestonesKg.length,
    }),
    dismissAction: { label: t("today.milestone.dismiss"), onPress: () => runSave(() => saveItems([note.milestone])) },
  };
}
