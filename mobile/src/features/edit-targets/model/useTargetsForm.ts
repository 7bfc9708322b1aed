import { useForm, useStore } from "@tanstack/react-form";
import * as z from "zod";

import { useUnits } from "@/entities/profile";
import {
  calculateTargets,
  type DailyTargets,
  saveCalculatedTargets,
  saveManualTargets,
  type TargetInputs,
  type Targets,
  useTargetInputs,
  useTargets,
} from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";
import { formatEnergyInput } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { showToast, useRunSave, useUnsavedChangesGuard } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { createManualTargetsSchema } from "./manualTargets";

type MacroSettings = Record<"proteinGPerKg" | "fatPercent", number>;
type FieldName = keyof DailyTargets | keyof MacroSettings;

export interface TargetsForm {
  storedTargets: Targets;
  source: Targets["source"];
  /** The inputs of the selected source. They hold the stored macro settings while a typed one is invalid. */
  inputs: TargetInputs;
  /** Undefined while a manual field is invalid. */
  manualTargets: DailyTargets | undefined;
  setSource(source: Targets["source"]): void;
  getFieldProps(name: FieldName): { value: string; error: string | undefined; onChangeText(text: string): void };
  submitForm(): void;
}

function createRangeSchema(name: keyof MacroSettings, minimum: number, maximum: number): z.ZodType<number, string> {
  const range = { minimum: formatDecimalInput(minimum), maximum: formatDecimalInput(maximum) };
  const message = t(`goal.targets.errors.${name}`, range);
  return z.string().transform(parseDecimalInput).pipe(z.number(message).min(minimum, message).max(maximum, message));
}

function createMacroSettingsSchema(): z.ZodType<MacroSettings> {
  return z.object({
    proteinGPerKg: createRangeSchema("proteinGPerKg", 0.8, 3),
    fatPercent: createRangeSchema("fatPercent", 15, 60),
  });
}

export function useTargetsForm(): TargetsForm {
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const runSave = useRunSave();
  const { energyUnit } = useUnits();
  const storedInputs = useTargetInputs();
  const storedTargets = useTargets(currentDate);
  const { proteinGPerKg, fatPercent } = calculateTargets(storedInputs);

  const form = useForm({
    defaultValues: {
      source: storedTargets.source,
      kcal: formatEnergyInput(storedTargets.kcal, energyUnit),
      proteinG: String(storedTargets.proteinG),
      carbsG: String(storedTargets.carbsG),
      fatG: String(storedTargets.fatG),
      proteinGPerKg: formatDecimalInput(proteinGPerKg, 2),
      fatPercent: formatDecimalInput(fatPercent),
    },
    onSubmit: saveAndLeave,
  });
  useFormApiDraft("targets", form);
  const { values, fieldMeta, submissionAttempts } = useStore(form.store, state => state);
  const hasTypedText = Object.entries(fieldMeta).some(([name, meta]) => name !== "source" && !meta.isDefaultValue);
  const leaveAfterSave = useUnsavedChangesGuard(hasTypedText);

  const { source } = values;
  const manualResult = createManualTargetsSchema(storedInputs.sex, energyUnit).safeParse(values);
  const settingsResult = createMacroSettingsSchema().safeParse(values);
  const issues = (source === "manual" ? manualResult : settingsResult).error?.issues ?? [];
  const measurement = source === "measured" ? storedInputs.measurement : undefined;
  const inputs = { ...storedInputs, ...settingsResult.data, measurement };

  function saveTargets(): void {
    if (source !== "manual") saveCalculatedTargets(stores, inputs, currentDate);
    else if (manualResult.success) saveManualTargets(stores, manualResult.data, currentDate);
  }

  function saveAndLeave(): void {
    const [firstIssue] = issues;
    // The macro settings can be scrolled out of view.
    if (firstIssue && source !== "manual") showToast({ message: firstIssue.message, isError: true });
    if (firstIssue || !runSave(saveTargets)) return;
    showToast({ message: t("goal.targets.saved") });
    leaveAfterSave();
  }

  return {
    storedTargets,
    source,
    inputs,
    manualTargets: manualResult.data,
    setSource: nextSource => form.setFieldValue("source", nextSource),
    getFieldProps: name => ({
      value: values[name],
      error: submissionAttempts > 0 ? issues.find(({ path }) => path[0] === name)?.message : undefined,
      onChangeText: text => form.setFieldValue(name, text),
    }),
    submitForm: form.handleSubmit,
  };
}
