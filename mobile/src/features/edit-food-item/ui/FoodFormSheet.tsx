import { NUTRIENT_KEYS, type Nutrients } from "@steadyplate/contracts/nutrients";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";

import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import {
  Notice,
  SectionLabel,
  Sheet,
  type SheetAction,
  SheetActions,
  TextField,
  useFormDraft,
  useSheetSubmit,
} from "@/shared/ui";

import {
  type FoodFormValues,
  formatNutrientFields,
  readServingGrams,
  SIZE_UNITS,
  type SizeUnit,
  validateFoodForm,
} from "../model/foodForm";
import { EatenAmountField } from "./EatenAmountField";
import { NameField } from "./NameField";
import { NutrientField } from "./NutrientField";
import { NutrientFieldGroup } from "./NutrientFieldGroup";
import { QuantityField } from "./QuantityField";

interface FoodFormSheetProps {
  /** Identifies the input that is restored after a restart. */
  formKey: string;
  title: string;
  subtitle: string;
  message?: string;
  barcode?: string;
  defaultValues: FoodFormValues;
  /** Until the user edits one of these nutrients, its field follows the serving size. */
  knownPer100g?: Partial<Nutrients>;
  hasAmountEaten?: boolean;
  submitLabel: string;
  destructiveAction?: SheetAction;
  /** Returns whether the values were stored. The sheet then closes. */
  onSubmit: (values: FoodFormValues) => boolean;
  onClose: () => void;
  children?: ReactNode;
}

function formatNutritionLabel(values: FoodFormValues): string {
  return readServingGrams(values)
    ? t("foodEditor.manual.nutritionPer", { amount: `${values.servingSize.trim()} ${values.sizeUnit}` })
    : t("foodEditor.manual.nutritionPerServing");
}

/** The form for a food's name, serving size and nutrients. */
export function FoodFormSheet({
  formKey,
  title,
  subtitle,
  message,
  barcode,
  defaultValues,
  knownPer100g = {},
  hasAmountEaten = false,
  submitLabel,
  destructiveAction,
  onSubmit,
  onClose,
  children,
}: FoodFormSheetProps): ReactNode {
  const units = useUnits();
  const submitValues = useSheetSubmit(onSubmit, onClose);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => validateFoodForm(value, units) },
    onSubmit: ({ value }) => submitValues(value),
  });
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);
  const currentValues = useStore(form.store, state => state.values);
  const { fiberG, sugarG, saturatedFatG, sodiumMg } = currentValues;
  // The draft holds every field, so that a form without a name can continue one that a search prefilled.
  const [defaultsJson] = useState(() => JSON.stringify(defaultValues));
  useFormDraft<{ fields?: FoodFormValues; defaultsJson?: string }>({
    formKey,
    defaultValues: {},
    values: hasUnsavedChanges ? { fields: currentValues, defaultsJson } : {},
    canRestore: draft => defaultValues.name === "" || draft.defaultsJson === defaultsJson,
    onRestore: ({ fields }) => fields && restoreValues(fields),
  });

  function restoreValues(values: FoodFormValues): void {
    for (const name of Object.keys(values) as (keyof FoodFormValues)[]) {
      if (values[name] !== defaultValues[name]) form.setFieldValue(name, values[name]);
    }
  }

  function rescaleKnownNutrients(): void {
    const grams = readServingGrams(form.state.values);
    if (grams === null) return;
    const texts = formatNutrientFields(knownPer100g, grams, units.energyUnit);
    for (const key of NUTRIENT_KEYS) {
      if (knownPer100g[key] === undefined || form.getFieldMeta(key)?.isDirty) continue;
      form.setFieldValue(key, texts[key], { dontUpdateMeta: true });
    }
  }

  return (
    <Sheet title={title} subtitle={subtitle} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      {message ? <Notice message={message} /> : null}
      {barcode ? (
        <TextField
          label={t("foodEditor.manual.barcode")}
          isLabelHidden
          icon="barcode-outline"
          value={barcode}
          readOnly
        />
      ) : null}
      <form.Field name="name">
        {field => (
          <NameField
            autoFocus={defaultValues.name === ""}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="sizeUnit" listeners={{ onChange: rescaleKnownNutrients }}>
        {unitField => (
          <form.Field name="servingSize" listeners={{ onChange: rescaleKnownNutrients }}>
            {field => (
              <QuantityField
                label={t("foodEditor.manual.servingSize")}
                placeholder={t("foodEditor.optional")}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChangeText={field.handleChange}
                unitOptions={(Object.keys(SIZE_UNITS) as SizeUnit[]).map(unit => ({
                  label: unit,
                  isSelected: unit === unitField.state.value,
                  onPress: () => unitField.handleChange(unit),
                }))}
              />
            )}
          </form.Field>
        )}
      </form.Field>
      <form.Subscribe selector={state => formatNutritionLabel(state.values)}>
        {label => <SectionLabel label={label} />}
      </form.Subscribe>
      <form.Subscribe selector={state => NUTRIENT_KEYS.map(key => state.fieldMeta[key]?.errors[0]).find(Boolean)}>
        {error => (
          <NutrientFieldGroup
            error={error}
            hasOtherNutrients={[fiberG, sugarG, saturatedFatG, sodiumMg].some(Boolean)}
            renderField={key => (
              <form.Field key={key} name={key}>
                {field => (
                  <NutrientField
                    nutrientKey={key}
                    text={field.state.value}
                    hasError={!field.state.meta.isValid}
                    onChangeText={field.handleChange}
                  />
                )}
              </form.Field>
            )}
          />
        )}
      </form.Subscribe>
      {hasAmountEaten && (
        <form.Subscribe selector={state => state.values}>
          {values => (
            <form.Field name="eatenAmount">
              {field => (
                <EatenAmountField
                  values={values}
                  error={field.state.meta.errors[0]}
                  onChange={(amount, unit) => {
                    form.setFieldValue("eatenUnit", unit);
                    field.handleChange(amount);
                  }}
                />
              )}
            </form.Field>
          )}
        </form.Subscribe>
      )}
      {children}
      <SheetActions primary={{ label: submitLabel, onPress: form.handleSubmit }} destructive={destructiveAction} />
    </Sheet>
  );
}
