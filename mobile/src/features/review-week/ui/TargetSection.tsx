import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { useTargets } from "@/entities/targets";
import { formatDate, t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { ListRow, RowGroup } from "@/shared/ui";

import type { TargetDecision } from "../model/reviewWeek";
import { SuggestionCard } from "./SuggestionCard";

/** The suggested target, or the current one with the reason that it stays. */
export function TargetSection({ decision }: { decision: TargetDecision }): ReactNode {
  const targets = useTargets(useCurrentDate());
  const { energyUnit } = useUnits();
  if (decision.kind === "withheld") return null;
  if (decision.kind === "suggested")
    return <SuggestionCard suggestion={decision.suggestion} currentTargets={targets} />;
  const detail =
    decision.kind === "fits"
      ? t("review.target.fits")
      : t("review.target.recentlyChanged", { date: formatDate(decision.nextStepDate, "dayMonth") });
  return (
    <RowGroup>
      <ListRow
        icon="flame-outline"
        title={t("review.target.title", { energy: formatEnergy(targets.kcal, energyUnit) })}
        detail={detail}
        onPress={() => router.navigate("/targets")}
      />
    </RowGroup>
  );
}
