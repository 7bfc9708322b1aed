import { MACRO_KEYS, type NutrientKey } from "@steadyplate/contracts/nutrients";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type FoodItem, getNutrientName, MAX_FOOD_NAME_LENGTH } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { Button, FieldError, Sheet, TextField, useSheetSubmit, WrapRow } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { getNutrientError } from "../model/inputErrors";
import { createQuickAddItem } from "../model/manualFood";
import { NameField } from "./NameField";
import { NUMBER_INPUT_PROPS } from "./numberInputProps";
import { NutrientField } from "./NutrientField";

const MIN_FIELD_WIDTH = 130;

interface QuickAddSheetProps {
  /** Identifies what the item is added to, such as a date. Input is restored after a restart only for the same key. */
  destinationKey: string;
  /** Returns whether the item was stored. The sheet then closes. */
  onAdd: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Adds an item without a weight. Only its calories are required. */
export function QuickAddSheet({ destinationKey, onAdd, onClose, children }: QuickAddSheetProps): ReactNode {
  const units = useUnits();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  const submitItem = useSheetSubmit(onAdd, onClose);
  const form = useForm({
    defaultValues: { name: "", kcal: "", proteinG: "", carbsG: "", fatG: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => submitItem(createQuickAddItem(value, units.energyUnit)),
  });
  useFormApiDraft(`quickAdd/${destinationKey}/${units.energyUnit}`, form);
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);
  const getError = (key: NutrientKey, text: string): string | null => getNutrientError(key, text, null, units);

  return (
    <Sheet
      title={t("food.actions.quickAdd")}
      subtitle={t("foodEditor.quickAddHint")}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <WrapRow>
        <form.Field name="kcal" validators={{ onDynamic: ({ value }) => getError("kcal", value) }}>
          {field => (
            <TextField
              {...NUMBER_INPUT_PROPS}
              label={getNutrientName("kcal", units.energyUnit)}
              autoFocus
              unit={units.energyUnit}
              value={field.state.value}
              error={field.state.meta.errors[0]}
              onChangeText={field.handleChange}
              onSubmitEditing={() => form.handleSubmit()}
              style={styles.energyInput}
              containerStyle={fieldStyle}
            />
          )}
        </form.Field>
        <form.Field name="name">
          {field => (
            <NameField
              placeholder={t("foodEditor.optional")}
              maxLength={MAX_FOOD_NAME_LENGTH}
              value={field.state.value}
              onChangeText={field.handleChange}
              containerStyle={fieldStyle}
            />
          )}
        </form.Field>
      </WrapRow>
      <WrapRow>
        {MACRO_KEYS.map(key => (
          <form.Field key={key} name={key} validators={{ onDynamic: ({ value }) => getError(key, value) }}>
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
      </WrapRow>
      <form.Subscribe selector={state => MACRO_KEYS.map(key => state.fieldMeta[key]?.errors[0]).find(Boolean)}>
        {error => <FieldError message={error} />}
      </form.Subscribe>
      {children}
      <Button label={t("food.add")} onPress={form.handleSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ energyInput: { fontSize: 24, fontWeight: "700", paddingVertical: 0 } });
