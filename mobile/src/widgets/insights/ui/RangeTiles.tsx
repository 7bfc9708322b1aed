import type { ReactNode } from "react";

import type { EnergyHistory, IntakeSummary } from "@/entities/expenditure";
import { formatTotal } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { findChangeWithinRange, listReadingsInWindow } from "@/entities/weight";
import { formatDate, t } from "@/shared/i18n";
import { countDaysBetween } from "@/shared/lib/calendarDate";
import { formatNumber } from "@/shared/lib/numbers";
import { formatFigure, getWeightChangeFigure } from "@/shared/lib/units";
import { StatTile, WrapRow } from "@/shared/ui";

import { type InsightsRange, RANGE_DAY_COUNTS } from "../model/useInsightsRange";
import { WeightSummary } from "./WeightSummary";

interface RangeTilesProps {
  history: EnergyHistory;
  summary: IntakeSummary;
  range: InsightsRange;
}

export function RangeTiles({ history: { weighIns, date }, summary, range }: RangeTilesProps): ReactNode {
  const { weightUnit } = useUnits();
  const { averages, withinTargetDayCount, countedDayCount } = summary;
  const weightChange = findChangeWithinRange(weighIns, date, RANGE_DAY_COUNTS[range]);
  const period =
    weightChange && countDaysBetween(weightChange.startDate, date) + 1 < RANGE_DAY_COUNTS[range]
      ? t("insights.since", { date: formatDate(weightChange.startDate, "shortDayMonth") })
      : t(`insights.period.${range}`);
  const change = weightChange && getWeightChangeFigure(weightChange.startKg, weightChange.endKg, weightUnit);
  if (averages === null) {
    const weighInCount = listReadingsInWindow(weighIns, date, RANGE_DAY_COUNTS[range]).length;
    return <WeightSummary change={change} weighInCount={weighInCount} period={period} />;
  }

  const protein = formatTotal(averages.totals, "proteinG");
  return (
    <WrapRow>
      <StatTile
        label={t("insights.tiles.withinTarget")}
        value={t("insights.fraction", { part: withinTargetDayCount, total: countedDayCount })}
        detail={t("insights.days", { count: countedDayCount })}
      />
      <StatTile
        label={t("food.nutrients.proteinG")}
        value={averages.totals.proteinG === undefined ? protein : t("food.gramAmount", { amount: protein })}
        detail={t("insights.target", { amount: formatNumber(averages.targets.proteinG) })}
      />
      <StatTile
        label={t("insights.tiles.trend")}
        value={change ? formatFigure(change) : t("food.unknownSymbol")}
        detail={period}
      />
    </WrapRow>
  );
}
