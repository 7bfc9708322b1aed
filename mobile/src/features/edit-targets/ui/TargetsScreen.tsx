import type { Nutrients } from "@steadyplate/food-catalog";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";

import {
  calculateTargets,
  createTargetsStore,
  getEffectiveItem,
  getTargetInputs,
  usePlans,
  useProfile,
  useTargets,
} from "@/entities/profile";
import { createWeighInStore, getCurrentWeightKg, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { useCurrentDate } from "@/shared/services";
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedPicker,
  showToast,
  Text,
  TextField,
  useRunSave,
  useUnsavedChangesGuard,
} from "@/shared/ui";

import { createManualTargetsSchema } from "../model/manualTargets";
import { MacroMismatchNotice } from "./MacroMismatchNotice";
import { TargetsWorking } from "./TargetsWorking";

const SOURCE_OPTIONS = (["formula", "manual"] as const).map(value => ({
  value,
  label: t(`goal.targets.source.${value}`),
}));
const FIELD_NAMES = ["kcal", "proteinG", "carbsG", "fatG"] as const;

export function TargetsScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const weightKg = getCurrentWeightKg(useAccountStore(createWeighInStore, selectRecentWeighIns), currentDate);
  const inputs = getTargetInputs(profile, getEffectiveItem(usePlans(), currentDate), weightKg, currentDate);
  const formulaTargets = calculateTargets(inputs);
  const targets = useTargets(currentDate);
  const saveItems = useAccountStore(createTargetsStore, state => state.saveItems);
  const runSave = useRunSave();
  const [source, setSource] = useState(targets.source);

  const schema = createManualTargetsSchema(profile.sex);
  const form = useForm({
    defaultValues: {
      kcal: String(targets.kcal),
      proteinG: String(targets.proteinG),
      carbsG: String(targets.carbsG),
      fatG: String(targets.fatG),
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => saveAndLeave(schema.parse(value)),
  });
  const { values, isDefaultValue } = useStore(form.store, state => state);
  const leaveAfterSave = useUnsavedChangesGuard(source === "manual" && !isDefaultValue);

  function saveAndLeave({ kcal, proteinG, carbsG, fatG }: Nutrients): void {
    if (!runSave(() => saveItems([{ startDate: currentDate, kcal, proteinG, carbsG, fatG, source }]))) return;
    showToast({ message: t("goal.targets.saved") });
    leaveAfterSave();
  }

  return (
    <Screen
      header={<ScreenHeader title={t("goal.targets.title")} />}
      footer={
        <Button
          label={t("common.save")}
          onPress={source === "manual" ? form.handleSubmit : () => saveAndLeave(formulaTargets)}
        />
      }
    >
      <SegmentedPicker options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      {source === "formula" ? (
        <>
          {formulaTargets.kcal !== targets.kcal && (
            <Notice message={t("goal.targets.formulaChanged", { kcal: formatNumber(targets.kcal) })} />
          )}
          <TargetsWorking inputs={inputs} unit={profile.unit} />
        </>
      ) : (
        <>
          {FIELD_NAMES.map(name => (
            <form.Field key={name} name={name}>
              {({ state, handleChange }) => (
                <TextField
                  label={t(`goal.targets.fields.${name}`)}
                  unit={name === "kcal" ? "kcal" : "g"}
                  inputMode="numeric"
                  maxLength={5}
                  value={state.value}
                  error={state.meta.errors[0]?.message}
                  onChangeText={handleChange}
                />
              )}
            </form.Field>
          ))}
          <MacroMismatchNotice
            targets={schema.safeParse(values).data}
            onChangeCarbs={carbsG => form.setFieldValue("carbsG", String(carbsG))}
          />
        </>
      )}
      <Text variant="detail" color="secondaryText">
        {t("goal.targets.appliesFromToday")}
      </Text>
    </Screen>
  );
}
