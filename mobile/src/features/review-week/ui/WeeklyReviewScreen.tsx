import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { CoverageCard, HistoryGate } from "@/entities/expenditure/ui";
import { useUnits } from "@/entities/profile";
import { useRestartedPlan } from "@/features/edit-goal";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { Button, Screen, ScreenHeader, TransitionTapGuard } from "@/shared/ui";

import { isBehind, isCaution } from "../model/advice";
import { useAnswerReview } from "../model/useAnswerReview";
import { useWeekReview } from "../model/useWeekReview";
import { AdviceCard } from "./AdviceCard";
import { RestartRow } from "./RestartRow";
import { TargetSection } from "./TargetSection";
import { WeekBanner } from "./WeekBanner";
import { WeekTiles } from "./WeekTiles";

function LoadedWeeklyReview(): ReactNode {
  const { week, progress, coverage, advice, decision } = useWeekReview();
  const { energyUnit } = useUnits();
  const answerReview = useAnswerReview();
  const offeredPlan = useRestartedPlan();
  const [isRestartOn, setIsRestartOn] = useState(false);

  const suggestion = decision.kind === "suggested" ? decision.suggestion : null;
  const canRestart = offeredPlan !== null && offeredPlan.goalType !== "maintain" && isBehind(progress);
  const restartedPlan = canRestart && isRestartOn ? offeredPlan : null;
  const keepTarget = (): void => answerReview({ suggestion: null, restartedPlan });

  const footer = suggestion ? (
    <View>
      <Button
        label={t("review.suggestion.accept", { energy: formatEnergy(suggestion.kcal, energyUnit) })}
        onPress={() => answerReview({ suggestion, restartedPlan })}
      />
      <Button variant="link" label={t("review.suggestion.decline")} onPress={keepTarget} />
    </View>
  ) : (
    <Button label={t("common.done")} onPress={keepTarget} />
  );
  return (
    <Screen header={<ScreenHeader title={t("review.title")} />} footer={footer}>
      <WeekBanner week={week} progress={progress} hasCaution={isCaution(advice)} />
      <WeekTiles week={week} />
      {advice && <AdviceCard advice={advice} progress={progress} />}
      <TargetSection decision={decision} />
      {canRestart && (
        <RestartRow
          plan={{ ...offeredPlan, ratePerWeekKg: suggestion?.effectiveRatePerWeekKg ?? offeredPlan.ratePerWeekKg }}
          isOn={isRestartOn}
          onChange={setIsRestartOn}
        />
      )}
      <CoverageCard coverage={coverage} />
      <TransitionTapGuard contentKey={progress.plan.goalType} />
    </Screen>
  );
}

export function WeeklyReviewScreen(): ReactNode {
  return (
    <HistoryGate title={t("review.title")}>
      <LoadedWeeklyReview />
    </HistoryGate>
  );
}
