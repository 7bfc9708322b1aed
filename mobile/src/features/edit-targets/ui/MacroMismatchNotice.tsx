import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import type { DailyTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { Notice } from "@/shared/ui";

import { findMacroMismatch } from "../model/manualTargets";

interface MacroMismatchNoticeProps {
  targets: DailyTargets | undefined;
  onChangeCarbs: (carbsG: number) => void;
}

export function MacroMismatchNotice({ targets, onChangeCarbs }: MacroMismatchNoticeProps): ReactNode {
  const { energyUnit } = useUnits();
  const mismatch = targets && findMacroMismatch(targets);
  if (!mismatch) return null;
  const action = { label: t("goal.targets.fitCarbs"), onPress: () => onChangeCarbs(mismatch.matchingCarbsG) };
  return (
    <Notice
      message={t("goal.targets.macroTotal", { energy: formatEnergy(mismatch.macroKcal, energyUnit) })}
      action={mismatch.matchingCarbsG >= 0 ? action : undefined}
    />
  );
}
