import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { NUTRIENT_KEYS, type Nutrients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";
import { Notice, SectionLabel, Sheet, TextField, WrapRow } from "@/shared/ui";

import { formatGrams } from "../model/formatFood";
import { foodFormSchema, type FoodFormValues, formatPrefilledNutrient } from "../model/manualFood";
import { useSheetSubmit } from "../model/useSheetSubmit";
import { NUMBER_INPUT_PROPS } from "./numberInputProps";
import { NutrientField, NutrientFieldGroup } from "./NutrientField";
import { type SheetAction, SheetActions } from "./SheetActions";

const MIN_GRAMS_FIELD_WIDTH = 120;

interface FoodFormSheetProps {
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

function formatNutritionLabel(servingText: string): string {
  const grams = parseDecimalInput(servingText);
  return grams ? t("food.manual.nutritionPer", { amount: formatGrams(grams) }) : t("food.manual.nutritionPerServing");
}

/** The form for a food's name, serving size and nutrients. */
export function FoodFormSheet({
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
  const { fontScale } = useWindowDimensions();
  const submitValues = useSheetSubmit(onSubmit, onClose);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: foodFormSchema },
    onSubmit: ({ value }) => submitValues(value),
  });
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);

  function rescaleKnownNutrients(servingText: string): void {
    const grams = parseDecimalInput(servingText);
    if (grams === null) return;
    for (const key of NUTRIENT_KEYS) {
      if (knownPer100g[key] === undefined || form.getFieldMeta(key)?.isDirty) continue;
      form.setFieldValue(key, formatPrefilledNutrient(knownPer100g[key], grams), { dontUpdateMeta: true });
    }
  }

  function renderGramsField(name: "servingGrams" | "eatenGrams", label: string, placeholder?: string): ReactNode {
    return (
      <form.Field name={name}>
        {field => (
          <TextField
            {...NUMBER_INPUT_PROPS}
            label={label}
            placeholder={placeholder}
            unit={t("food.units.grams")}
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={text => {
              if (name === "servingGrams") rescaleKnownNutrients(text);
              field.handleChange(text);
            }}
            containerStyle={{ flexGrow: 1, flexBasis: MIN_GRAMS_FIELD_WIDTH * fontScale }}
          />
        )}
      </form.Field>
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      {message ? <Notice message={message} /> : null}
      {barcode ? (
        <TextField label={t("food.manual.barcode")} isLabelHidden icon="barcode-outline" value={barcode} readOnly />
      ) : null}
      <form.Field name="name">
        {field => (
          <TextField
            label={t("food.manual.name")}
            autoFocus={defaultValues.name === ""}
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <WrapRow>
        {renderGramsField("servingGrams", t("food.manual.servingSize"))}
        {hasAmountEaten && renderGramsField("eatenGrams", t("food.manual.amountEaten"), t("food.manual.oneServing"))}
      </WrapRow>
      <form.Subscribe selector={state => formatNutritionLabel(state.values.servingGrams)}>
        {label => <SectionLabel label={label} />}
      </form.Subscribe>
      <form.Subscribe
        selector={state => NUTRIENT_KEYS.map(key => state.fieldMeta[key]?.errors[0]?.message).find(Boolean)}
      >
        {error => (
          <NutrientFieldGroup error={error}>
            {NUTRIENT_KEYS.map(key => (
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
            ))}
          </NutrientFieldGroup>
        )}
      </form.Subscribe>
      {children}
      <SheetActions primary={{ label: submitLabel, onPress: form.handleSubmit }} destructive={destructiveAction} />
    </Sheet>
  );
}
