import type { Nutrients } from "@steadyplate/food-catalog";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";

import {
  calculateTargets,
  createTargetsStore,
  getTargetInputs,
  saveLatestItem,
  useCurrentPlan,
  useProfile,
  useTargets,
} from "@/entities/profile";
import { createWeighInStore, getCurrentWeight, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore, useAccountStores } from "@/shared/account";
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
  const plan = useCurrentPlan();
  const { weightKg } = getCurrentWeight(useAccountStore(createWeighInStore, selectRecentWeighIns), plan, currentDate);
  const inputs = getTargetInputs(profile, plan, weightKg, currentDate);
  const formulaTargets = calculateTargets(inputs);
  const targets = useTargets(currentDate);
  const targetsStore = useAccountStores().getStore(createTargetsStore);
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
    const changedTargets = { startDate: currentDate, kcal, proteinG, carbsG, fatG, source };
    if (!runSave(() => saveLatestItem(targetsStore, changedTargets))) return;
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
