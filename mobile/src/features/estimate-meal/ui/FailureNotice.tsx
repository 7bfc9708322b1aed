import { MAX_SCANS_PER_DAY } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { type IconName, Notice } from "@/shared/ui";

import type { AnalysisFailure } from "../model/analysisFailure";

const FAILURE_ICONS: Partial<Record<AnalysisFailure, IconName>> = {
  needsConnection: "cloud-offline-outline",
  scanLimitReached: "moon-outline",
  subscriptionRequired: "time-outline",
  estimatorTimeout: "time-outline",
};

interface FailureNoticeProps {
  failure: AnalysisFailure;
  onDescribe: () => void;
  onSearchFoods: () => void;
}

export function FailureNotice({ failure, onDescribe, onSearchFoods }: FailureNoticeProps): ReactNode {
  const message = t(`meal.failures.${failure}`, { limit: MAX_SCANS_PER_DAY });
  const action =
    failure === "photoNotSupported"
      ? { label: t("meal.describeInstead"), onPress: onDescribe }
      : { label: t("food.actions.search"), onPress: onSearchFoods };
  return <Notice isError icon={FAILURE_ICONS[failure]} message={message} action={action} />;
}
