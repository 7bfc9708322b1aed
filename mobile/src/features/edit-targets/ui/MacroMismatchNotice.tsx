import type { Nutrients } from "@steadyplate/food-catalog";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Notice } from "@/shared/ui";

import { findMacroMismatch } from "../model/manualTargets";

interface MacroMismatchNoticeProps {
  targets: Nutrients | undefined;
  onChangeCarbs: (carbsG: number) => void;
}

export function MacroMismatchNotice({ targets, onChangeCarbs }: MacroMismatchNoticeProps): ReactNode {
  const mismatch = targets && findMacroMismatch(targets);
  if (!mismatch) return null;
  const action = { label: t("goal.targets.fitCarbs"), onPress: () => onChangeCarbs(mismatch.matchingCarbsG) };
  return (
    <Notice
      message={t("goal.targets.macroTotal", { kcal: formatNumber(mismatch.macroKcal) })}
      action={mismatch.matchingCarbsG >= 0 ? action : undefined}
    />
  );
}
