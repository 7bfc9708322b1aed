import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { Button, Screen, ScreenHeader, SegmentedPicker, Text, TextField } from "@/shared/ui";

import { useTargetsForm } from "../model/useTargetsForm";
import { CalculatedTargets } from "./CalculatedTargets";
import { MacroMismatchNotice } from "./MacroMismatchNotice";

const SOURCES = ["measured", "formula", "manual"] as const;
const MANUAL_FIELD_NAMES = ["kcal", "proteinG", "carbsG", "fatG"] as const;

export function TargetsScreen(): ReactNode {
  const { energyUnit } = useUnits();
  const form = useTargetsForm();
  const sources = SOURCES.filter(source => source !== "measured" || form.storedTargets.source === "measured");
  const sourceOptions = sources.map(value => ({ value, label: t(`goal.targets.source.${value}`) }));

  return (
    <Screen
      header={<ScreenHeader title={t("goal.targets.title")} />}
      footer={<Button label={t("common.save")} onPress={form.submitForm} />}
    >
      <SegmentedPicker options={sourceOptions} value={form.source} onChange={form.setSource} />
      {form.source === "manual" ? (
        <>
          {MANUAL_FIELD_NAMES.map(name => (
            <TextField
              key={name}
              label={t(`goal.targets.fields.${name === "kcal" ? energyUnit : name}`)}
              unit={name === "kcal" ? energyUnit : "g"}
              inputMode="numeric"
              maxLength={5}
              {...form.getFieldProps(name)}
            />
          ))}
          <MacroMismatchNotice
            targets={form.manualTargets}
            onChangeCarbs={carbsG => form.getFieldProps("carbsG").onChangeText(String(carbsG))}
          />
        </>
      ) : (
        <CalculatedTargets form={form} />
      )}
      <Text variant="detail" color="secondaryText">
        {t("goal.targets.appliesFromToday")}
      </Text>
    </Screen>
  );
}
