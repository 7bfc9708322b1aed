import { router } from "expo-router";

import { createAnsweredWeekStore } from "@/entities/expenditure";
import { usePlans, useUnits } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { selectSingleItem } from "@/shared/storage";
import { type Prompt, useRunSave } from "@/shared/ui";

import { formatWeekDates, formatWeekSummary } from "./formatWeek";
import { useWeekFigures } from "./useWeekFigures";
import { getLastWeekEnd } from "./weekFigures";

/** Due from Monday until it is answered, if the user had a plan last week and that week has a figure. */
export function useReviewPrompt(): Prompt | null {
  const weekEnd = getLastWeekEnd(useCurrentDate());
  const answeredWeek = useAccountStore(createAnsweredWeekStore, selectSingleItem);
  const saveItems = useAccountStore(createAnsweredWeekStore, state => state.saveItems);
  const isAnswered = answeredWeek !== null && answeredWeek.endDate >= weekEnd;
  const isPending = usePlans().some(plan => plan.startDate <= weekEnd) && !isAnswered;
  const week = useWeekFigures(isPending);
  const units = useUnits();
  const runSave = useRunSave();
  if (!isPending || (week.weightChange === null && week.averages === null)) return null;

  return {
    title: t("review.prompt.title", { dates: formatWeekDates(week) }),
    message: formatWeekSummary(week, units),
    action: { label: t("review.prompt.open"), onPress: () => router.navigate("/weekly-review") },
    dismissAction: {
      label: t("review.prompt.dismiss"),
      onPress: () => runSave(() => saveItems([{ endDate: weekEnd }])),
    },
  };
}
