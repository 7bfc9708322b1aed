import type { ReactNode } from "react";

import { usePlans, useUnits } from "@/entities/profile";
import { summarizeMilestones, useCurrentWeight } from "@/entities/weight";
import { MilestoneBar, PaceTile } from "@/entities/weight/ui";
import { t } from "@/shared/i18n";
import type { AmountFigure } from "@/shared/lib/units";
import { Card, CardFigure, StatTile, Text, WrapRow } from "@/shared/ui";

interface WeightSummaryProps {
  change: AmountFigure | null;
  weighInCount: number;
  /** Such as "in 2 weeks". */
  period: string;
}

/** Leads the screen when the range has no complete day of food. */
export function WeightSummary({ change, weighInCount, period }: WeightSummaryProps): ReactNode {
  const unit = useUnits().weightUnit;
  const milestones = summarizeMilestones(usePlans(), useCurrentWeight().weightKg, unit);
  return (
    <>
      <Card>
        {change ? (
          <CardFigure title={t("insights.weight.title")} value={change.value} unit={`${change.unit} ${period}`} />
        ) : (
          <Text>{t("insights.weight.missing")}</Text>
        )}
        {milestones && <MilestoneBar progress={milestones} unit={unit} />}
      </Card>
      <WrapRow>
        <PaceTile />
        <StatTile label={t("insights.tiles.weighIns")} value={String(weighInCount)} detail={period} />
      </WrapRow>
    </>
  );
}
