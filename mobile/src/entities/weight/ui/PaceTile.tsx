import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatFigure, getSignedWeightFigure } from "@/shared/lib/units";
import { StatTile } from "@/shared/ui";

import { useWeightProgress } from "../model/useWeightProgress";

/** Renders nothing until there is a pace. */
export function PaceTile(): ReactNode {
  const { weeklyPaceKg } = useWeightProgress();
  const { weightUnit } = useUnits();
  if (weeklyPaceKg === null) return null;
  const pace = formatFigure(getSignedWeightFigure(weeklyPaceKg, weightUnit));
  return <StatTile label={t("insights.tiles.pace")} value={pace} detail={t("insights.tiles.perWeek")} />;
}
