import type { ReactNode } from "react";

import { formatArrival, getGoalDistanceFigure, type WeightProgress } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { formatWeight, getSignedWeightFigure, getWeightChangeFigure, type WeightUnit } from "@/shared/lib/units";
import { NumberTile, WrapRow } from "@/shared/ui";

import type { ChartRange, ChartSeries } from "../model/buildChartSeries";

interface ChartTilesProps {
  range: ChartRange;
  change: ChartSeries["change"];
  progress: WeightProgress;
  unit: WeightUnit;
}

export function ChartTiles({ range, change, progress, unit }: ChartTilesProps): ReactNode {
  const { plan, weeklyPaceKg } = progress;
  const unavailable = { value: t("weight.tiles.unavailable") };
  const changeFigure = change && getWeightChangeFigure(change.startKg, change.endKg, unit);
  const pace = weeklyPaceKg === null ? null : getSignedWeightFigure(weeklyPaceKg, unit);
  const paceFigure = pace && { value: pace.value, unit: t("weight.tiles.paceUnit", { unit: pace.unit }) };
  const goalLabelKey = plan.goalType === "maintain" ? "weight.tiles.fromGoal" : "weight.tiles.toGoal";
  return (
    <WrapRow>
      <NumberTile label={t(`weight.tiles.change.${range}`)} {...(changeFigure ?? unavailable)} />
      <NumberTile label={t("weight.tiles.pace")} {...(paceFigure ?? unavailable)} />
      <NumberTile
        label={t(goalLabelKey, { weight: formatWeight(plan.goalWeightKg, unit) })}
        {...getGoalDistanceFigure(progress, unit)}
      />
      <NumberTile label={t("weight.arrival.label")} value={formatArrival(progress.arrival, progress.date)} />
    </WrapRow>
  );
}
