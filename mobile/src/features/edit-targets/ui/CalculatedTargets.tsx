import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type Plan, useCurrentPlan, useUnits } from "@/entities/profile";
import { calculateTargets, CALORIE_FLOORS } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatEnergy, formatRate, type Units } from "@/shared/lib/units";
import { Button, Notice, SectionLabel, TextField, WrapRow } from "@/shared/ui";

import type { TargetsForm } from "../model/useTargetsForm";
import { TargetsBreakdown } from "./TargetsBreakdown";
import { TargetsCard } from "./TargetsCard";

/** Names the stored calories and rate that Save will replace. Returns an empty string when both stay. */
function describePendingChanges({ inputs, storedTargets }: TargetsForm, plan: Plan, units: Units): string {
  const { kcal, effectiveRatePerWeekKg } = calculateTargets(inputs);
  const energy = formatEnergy(storedTargets.kcal, units.energyUnit);
  const planRate = formatRate(plan.ratePerWeekKg, units.weightUnit);
  const allowedRate = formatRate(effectiveRatePerWeekKg, units.weightUnit);
  const sentences = [
    kcal !== storedTargets.kcal && t("goal.targets.formulaChanged", { energy }),
    allowedRate !== planRate && t("goal.targets.rateChanged", { planRate, allowedRate }),
  ];
  return sentences.filter(Boolean).join(" ");
}

/** The formula's or the measured targets, with their macro settings and calculation. */
export function CalculatedTargets({ form }: { form: TargetsForm }): ReactNode {
  const units = useUnits();
  const { inputs, getFieldProps } = form;
  const targets = calculateTargets(inputs);
  const pendingChanges = describePendingChanges(form, useCurrentPlan(), units);
  const settingProps = { inputMode: "decimal", maxLength: 4, containerStyle: styles.setting } as const;
  return (
    <>
      {pendingChanges !== "" && <Notice message={pendingChanges} />}
      {targets.hasNoDeficit && (
        <Notice
          message={t("goal.errors.noDeficit", { energy: formatEnergy(CALORIE_FLOORS[inputs.sex], units.energyUnit) })}
          action={{ label: t("goal.offers.maintain"), onPress: () => router.navigate("/goal?goalType=maintain") }}
        />
      )}
      <TargetsCard targets={targets} energyUnit={units.energyUnit} />
      {form.source === "measured" && (
        <Button
          variant="secondary"
          label={t("goal.targets.returnToFormula")}
          onPress={() => form.setSource("formula")}
        />
      )}
      <SectionLabel icon="options-outline" label={t("goal.targets.settings.title")} />
      <WrapRow>
        <TextField
          label={t("goal.targets.settings.protein")}
          unit={t("goal.targets.settings.proteinUnit")}
          {...settingProps}
          {...getFieldProps("proteinGPerKg")}
        />
        <TextField label={t("goal.targets.settings.fat")} unit="%" {...settingProps} {...getFieldProps("fatPercent")} />
      </WrapRow>
      <TargetsBreakdown inputs={inputs} units={units} />
    </>
  );
}

const styles = StyleSheet.create({ setting: { flex: 1 } });
