import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { PaceTile } from "@/entities/weight/ui";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { StatTile, WrapRow } from "@/shared/ui";

import type { WeekFigures } from "../model/weekFigures";

/** A week without a complete day of food shows the pace instead. */
export function WeekTiles({ week: { averages, countedDayCount, weighInCount } }: { week: WeekFigures }): ReactNode {
  const { energyUnit } = useUnits();
  return (
    <WrapRow>
      {averages ? (
        <>
          <StatTile
            label={t("review.tiles.eaten")}
            value={getEnergyFigure(averages.totals.kcal, energyUnit).value}
            detail={t("insights.perDay", { unit: energyUnit })}
          />
          <StatTile
            label={t("review.tiles.logged")}
            value={t("insights.fraction", { part: countedDayCount, total: 7 })}
            detail={t("insights.days", { count: 7 })}
          />
        </>
      ) : (
        <PaceTile />
      )}
      <StatTile label={t("insights.tiles.weighIns")} value={String(weighInCount)} detail={t("review.tiles.lastWeek")} />
    </WrapRow>
  );
}
