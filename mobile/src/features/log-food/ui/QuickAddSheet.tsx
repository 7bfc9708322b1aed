import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { createCaloriesOnlyItem, type FoodItem } from "@/entities/food";
import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";
import { Button, Sheet, TextField } from "@/shared/ui";

import { getNutrientError } from "../model/inputErrors";
import { useSheetSubmit } from "../model/useSheetSubmit";
import { NUMBER_INPUT_PROPS } from "./numberInputProps";

interface QuickAddSheetProps {
  /** Returns whether the item was stored. The sheet then closes. */
  onAdd: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** Adds a calories-only item. */
export function QuickAddSheet({ onAdd, onClose, children }: QuickAddSheetProps): ReactNode {
  const title = t("food.actions.quickAdd");
  const submitItem = useSheetSubmit(onAdd, onClose);
  const form = useForm({
    defaultValues: { kcal: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => {
      const kcal = parseDecimalInput(value.kcal);
      if (kcal !== null) submitItem(createCaloriesOnlyItem(title, kcal));
    },
  });
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);

  return (
    <Sheet title={title} subtitle={t("food.caloriesOnly")} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <form.Field name="kcal" validators={{ onDynamic: ({ value }) => getNutrientError("kcal", value, null) }}>
        {field => (
          <TextField
            {...NUMBER_INPUT_PROPS}
            label={t("food.nutrients.kcal")}
            autoFocus
            unit={t("food.units.kcal")}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => form.handleSubmit()}
            style={styles.input}
          />
        )}
      </form.Field>
      {children}
      <Button label={t("food.add")} onPress={form.handleSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { fontSize: 30, fontWeight: "700" } });
