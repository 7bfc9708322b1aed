import {
  calculateTargets,
  KCAL_PER_BODY_KG,
  PROTEIN_G_PER_KG,
  RESTING_KCAL_PER_CM,
  SEX_OFFSETS_KCAL,
  type TargetInputs,
} from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatDecimalInput, formatNumber, formatSignedNumber } from "@/shared/lib/numbers";
import { formatRate, type WeightUnit } from "@/shared/lib/weightUnits";

interface WorkingLine {
  title: string;
  detail?: string;
  value: string;
}

/** Returns each step from the answers to the calorie target. */
export function listCalorieLines(inputs: TargetInputs, unit: WeightUnit): WorkingLine[] {
  const result = calculateTargets(inputs);
  const kcal = formatNumber(result.kcal);
  const lines: WorkingLine[] = [
    {
      title: t("goal.targets.working.resting"),
      detail: t("goal.targets.working.restingDetail", {
        weightKg: formatDecimalInput(inputs.weightKg),
        heightCm: formatDecimalInput(inputs.heightCm),
        kcalPerCm: formatNumber(RESTING_KCAL_PER_CM, 2),
        age: inputs.age,
        offset: formatSignedNumber(SEX_OFFSETS_KCAL[inputs.sex]).replace(/^./, "$& "),
      }),
      value: formatNumber(result.restingKcal),
    },
    {
      title: t("goal.targets.working.activity"),
      detail: t("goal.targets.working.activityDetail", {
        kcal: formatNumber(result.restingKcal),
        factor: formatDecimalInput(result.activityFactor, 3),
      }),
      value: formatNumber(result.maintenanceKcal),
    },
  ];
  // Differences of rounded totals, so that the lines add up as shown.
  const formulaKcal = Math.round(result.maintenanceKcal + result.goalAdjustmentKcal);
  if (inputs.goalType !== "maintain") {
    lines.push({
      title: t(`goal.targets.working.${inputs.goalType}`, { rate: formatRate(inputs.ratePerWeekKg, unit) }),
      detail: t("goal.targets.working.goalDetail", {
        rateKg: formatDecimalInput(inputs.ratePerWeekKg, 3),
        kcalPerKg: formatNumber(KCAL_PER_BODY_KG),
      }),
      value: formatSignedNumber(formulaKcal - Math.round(result.maintenanceKcal)),
    });
  }
  if (result.isFloorApplied) {
    const rate = formatRate(result.effectiveRatePerWeekKg, unit);
    lines.push({
      title: t("goal.targets.working.floor"),
      detail:
        inputs.goalType === "lose"
          ? t("goal.targets.working.floorRateDetail", { kcal, rate })
          : t("goal.targets.working.floorDetail", { kcal }),
      value: formatSignedNumber(result.kcal - formulaKcal),
    });
  }
  return [...lines, { title: t("goal.targets.working.total"), value: `${kcal} kcal` }];
}

export function listMacroLines(inputs: TargetInputs): WorkingLine[] {
  const { proteinG, fatG, carbsG, isProteinReduced } = calculateTargets(inputs);
  const gramsPerKg = formatNumber(PROTEIN_G_PER_KG, 1);
  const proteinDetail = isProteinReduced
    ? t("goal.targets.working.proteinReducedDetail", { gramsPerKg })
    : t("goal.targets.working.proteinDetail", { gramsPerKg });
  return [
    { title: t("goal.targets.fields.proteinG"), detail: proteinDetail, value: `${proteinG} g` },
    { title: t("goal.targets.fields.fatG"), detail: t("goal.targets.working.fatDetail"), value: `${fatG} g` },
    { title: t("goal.targets.fields.carbsG"), detail: t("goal.targets.working.carbsDetail"), value: `${carbsG} g` },
  ];
}
