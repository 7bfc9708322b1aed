import {
  calculateTargets,
  CALORIE_FLOORS,
  KCAL_PER_BODY_KG,
  RESTING_KCAL_PER_CM,
  SEX_OFFSETS_KCAL,
  type TargetInputs,
} from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatDecimalInput, formatNumber, formatSignedNumber } from "@/shared/lib/numbers";
import {
  convertToKg,
  formatEnergy,
  formatHeight,
  formatRate,
  formatWeight,
  KJ_PER_KCAL,
  type Units,
} from "@/shared/lib/units";

interface BreakdownLine {
  title: string;
  detail?: string;
  value: string;
}

/** Returns the conversions from the user's units to the formula's kg and cm. */
export function listConversionLines({ weightKg, heightCm, measurement }: TargetInputs, units: Units): BreakdownLine[] {
  const lines: BreakdownLine[] = [];
  if (units.weightUnit !== "kg") {
    const title = t("goal.targets.breakdown.weight", { weight: formatWeight(weightKg, units.weightUnit) });
    lines.push({ title, value: formatWeight(weightKg, "kg") });
  }
  if (units.heightUnit !== "cm" && !measurement) {
    const title = t("goal.targets.breakdown.height", { height: formatHeight(heightCm, units.heightUnit) });
    lines.push({ title, value: formatHeight(heightCm, "cm") });
  }
  return lines;
}

function listMaintenanceLines(inputs: TargetInputs): BreakdownLine[] {
  const { restingKcal, activityFactor, formulaMaintenanceKcal, maintenanceKcal } = calculateTargets(inputs);
  if (inputs.measurement) {
    const detail = t("goal.targets.breakdown.measuredDetail", { energy: formatEnergy(formulaMaintenanceKcal, "kcal") });
    return [{ title: t("goal.targets.breakdown.measured"), detail, value: formatNumber(maintenanceKcal) }];
  }
  return [
    {
      title: t("goal.targets.breakdown.resting"),
      detail: t("goal.targets.breakdown.restingDetail", {
        weightKg: formatDecimalInput(inputs.weightKg),
        heightCm: formatDecimalInput(inputs.heightCm),
        kcalPerCm: formatNumber(RESTING_KCAL_PER_CM, 2),
        age: inputs.age,
        offset: formatSignedNumber(SEX_OFFSETS_KCAL[inputs.sex]).replace(/^./, "$& "),
      }),
      value: formatNumber(restingKcal),
    },
    {
      title: t("goal.targets.breakdown.activity"),
      detail: t("goal.targets.breakdown.activityDetail", {
        kcal: formatNumber(restingKcal),
        factor: formatDecimalInput(activityFactor, 3),
      }),
      value: formatNumber(maintenanceKcal),
    },
  ];
}

/** Returns each step from the answers to the calorie target. The formula is in kcal, so only the total converts. */
export function listCalorieLines(inputs: TargetInputs, { weightUnit, energyUnit }: Units): BreakdownLine[] {
  const result = calculateTargets(inputs);
  const lines = listMaintenanceLines(inputs);
  // Differences of rounded totals, so that the lines add up as shown.
  const goalKcal = Math.round(result.maintenanceKcal + result.goalAdjustmentKcal);
  if (inputs.goalType !== "maintain") {
    lines.push({
      title: t(`goal.targets.breakdown.${inputs.goalType}`, { rate: formatRate(inputs.ratePerWeekKg, weightUnit) }),
      detail: t("goal.targets.breakdown.goalDetail", {
        rateKg: formatDecimalInput(inputs.ratePerWeekKg, 3),
        kcalPerKg: formatNumber(KCAL_PER_BODY_KG),
      }),
      value: formatSignedNumber(goalKcal - Math.round(result.maintenanceKcal)),
    });
  }
  if (result.isFloorApplied) {
    const floorKcal = CALORIE_FLOORS[inputs.sex];
    const energy = formatEnergy(floorKcal, "kcal");
    const rate = formatRate(result.effectiveRatePerWeekKg, weightUnit);
    lines.push({
      title: t("goal.targets.breakdown.floor"),
      detail:
        inputs.goalType === "lose"
          ? t("goal.targets.breakdown.floorRateDetail", { energy, rate })
          : t("goal.targets.breakdown.floorDetail", { energy }),
      value: formatSignedNumber(floorKcal - goalKcal),
    });
  }
  if (result.stepAdjustmentKcal !== 0) {
    lines.push({
      title: t("goal.targets.breakdown.step"),
      detail: t("goal.targets.breakdown.stepDetail"),
      value: formatSignedNumber(result.stepAdjustmentKcal),
    });
  }
  const conversion = { kcal: formatNumber(result.kcal), factor: formatNumber(KJ_PER_KCAL, 3) };
  lines.push({
    title: t("goal.targets.breakdown.total"),
    detail: energyUnit === "kJ" ? t("goal.targets.breakdown.kilojoulesDetail", conversion) : undefined,
    value: formatEnergy(result.kcal, energyUnit),
  });
  return lines;
}

export function listMacroLines(inputs: TargetInputs, { weightUnit }: Units): BreakdownLine[] {
  const { proteinG, fatG, carbsG, proteinGPerKg, fatPercent, isProteinReduced } = calculateTargets(inputs);
  const proteinKey = weightUnit === "kg" ? "proteinDetail" : "proteinPoundsDetail";
  const proteinDetail = t(`goal.targets.breakdown.${isProteinReduced ? "proteinReducedDetail" : proteinKey}`, {
    gramsPerKg: formatDecimalInput(proteinGPerKg, 2),
    gramsPerPound: formatDecimalInput(convertToKg(proteinGPerKg, "lb"), 2),
  });
  const fatDetail = t("goal.targets.breakdown.fatDetail", { percent: formatDecimalInput(fatPercent) });
  return [
    { title: t("goal.targets.fields.proteinG"), detail: proteinDetail, value: `${proteinG} g` },
    { title: t("goal.targets.fields.fatG"), detail: fatDetail, value: `${fatG} g` },
    { title: t("goal.targets.fields.carbsG"), detail: t("goal.targets.breakdown.carbsDetail"), value: `${carbsG} g` },
  ];
}
