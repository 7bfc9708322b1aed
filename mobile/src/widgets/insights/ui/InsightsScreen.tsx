import { router } from "expo-router";
import type { ReactNode } from "react";

import { summarizeIntake, useEnergyHistory } from "@/entities/expenditure";
import { CoverageCard, HistoryGate } from "@/entities/expenditure/ui";
import { useIsSubscriber } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { ListRow, Notice, RowGroup, Screen, ScreenHeader, SegmentedPicker } from "@/shared/ui";

import { INSIGHTS_RANGES, RANGE_DAY_COUNTS, useInsightsRange } from "../model/useInsightsRange";
import { useOpenDay } from "../model/useOpenDay";
import { ExpenditureCard } from "./ExpenditureCard";
import { IntakeCard } from "./IntakeCard";
import { NutrientAverages } from "./NutrientAverages";
import { RangeTiles } from "./RangeTiles";
import { TopFoodList } from "./TopFoodList";

function LoadedInsights(): ReactNode {
  const history = useEnergyHistory();
  const [range, setRange] = useInsightsRange();
  const isSubscriber = useIsSubscriber();
  const openDay = useOpenDay();
  const dayCount = RANGE_DAY_COUNTS[range];
  const startDate = addDays(history.date, -dayCount);
  const days = history.days.filter(day => day.date >= startDate);
  const summary = summarizeIntake(days);
  return (
    <Screen header={<ScreenHeader title={t("insights.title")} />}>
      <SegmentedPicker
        options={INSIGHTS_RANGES.map(value => ({ value, label: t(`insights.range.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {days.length > 0 && <IntakeCard days={days} summary={summary} dayCount={dayCount} />}
      <RangeTiles history={history} summary={summary} range={range} />
      {days.length === 0 && isSubscriber && (
        <Notice
          icon="restaurant-outline"
          message={t("insights.intake.empty")}
          action={{ label: t("insights.intake.openLog"), onPress: () => openDay(history.date) }}
        />
      )}
      <ExpenditureCard history={history} dayCount={dayCount} />
      <CoverageCard coverage={history.coverage} />
      {summary.averages && <NutrientAverages averages={summary.averages} />}
      <TopFoodList days={days} nutrientKey="kcal" />
      <TopFoodList days={days} nutrientKey="proteinG" />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t("review.title")}
          detail={t("review.invitation")}
          onPress={() => router.navigate("/weekly-review")}
        />
      </RowGroup>
    </Screen>
  );
}

export function InsightsScreen(): ReactNode {
  return (
    <HistoryGate title={t("insights.title")}>
      <LoadedInsights />
    </HistoryGate>
  );
}
