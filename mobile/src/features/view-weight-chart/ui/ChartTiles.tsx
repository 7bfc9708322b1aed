import type { ReactNode } from "react";

import { formatArrival, formatWeightChange, type WeightProgress } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { formatSignedNumber } from "@/shared/lib/numbers";
import { convertFromKg, formatWeight, formatWeightValue, type WeightUnit } from "@/shared/lib/weightUnits";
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
  const changeFigure = change && { value: formatWeightChange(change.startKg, change.endKg, unit), unit };
  const paceFigure =
    weeklyPaceKg === null
      ? null
      : { value: formatSignedNumber(convertFromKg(weeklyPaceKg, unit), 1), unit: t("weight.tiles.paceUnit", { unit }) };
  const goalLabelKey = plan.goalType === "maintain" ? "weight.tiles.fromGoal" : "weight.tiles.toGoal";
  return (
    <WrapRow>
      <NumberTile label={t(`weight.tiles.change.${range}`)} {...(changeFigure ?? unavailable)} />
      <NumberTile label={t("weight.tiles.pace")} {...(paceFigure ?? unavailable)} />
      <NumberTile
        label={t(goalLabelKey, { weight: formatWeight(plan.goalWeightKg, unit) })}
        value={formatWeightValue(progress.goalDistanceKg, unit)}
        unit={unit}
      />
      <NumberTile label={t("weight.arrival.label")} value={formatArrival(progress.arrival, progress.date)} />
    </WrapRow>
  );
}
