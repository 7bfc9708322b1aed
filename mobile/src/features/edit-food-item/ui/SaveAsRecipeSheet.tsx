import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";

import {
  convertItemToIngredient,
  createRecipeFood,
  createRecipeFoodKey,
  type FoodItem,
  getNameError,
  getPortionCountError,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { parseDecimalInput, sumBy } from "@/shared/lib/numbers";
import { useServices } from "@/shared/services";
import { Button, Sheet, showToast, TextField, useSheetSubmit } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { useOwnFoods } from "../model/useOwnFoods";
import { NameField } from "./NameField";
import { NUMBER_INPUT_PROPS } from "./numberInputProps";

interface SaveAsRecipeSheetProps {
  /** The ingredients. */
  items: readonly FoodItem[];
  cookedGrams?: number | null;
  defaultName?: string;
  onClose: () => void;
}

/** Saves a meal or the ingredients of a dish as a new own recipe. The log does not change. */
export function SaveAsRecipeSheet({
  items,
  cookedGrams = null,
  defaultName = "",
  onClose,
}: SaveAsRecipeSheetProps): ReactNode {
  const { idGenerator } = useServices();
  const { saveOwnFood } = useOwnFoods();
  const ingredients = items.map(convertItemToIngredient);
  const finishedGrams = cookedGrams ?? sumBy(ingredients, ({ grams }) => grams);

  function saveRecipe({ name, portions }: { name: string; portions: string }): boolean {
    const input = { name: name.trim(), ingredients, portionCount: parseDecimalInput(portions), cookedGrams };
    const isSaved = saveOwnFood(createRecipeFood(createRecipeFoodKey(idGenerator.createId()), input));
    if (isSaved) showToast({ message: t("foodEditor.ownFoodSaved", { name: input.name }) });
    return isSaved;
  }

  const submitValues = useSheetSubmit(saveRecipe, onClose);
  const form = useForm({
    defaultValues: { name: defaultName, portions: "1" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => submitValues(value),
  });
  useFormApiDraft(`saveAsRecipe/${items.map(item => item.foodKey).join()}`, form);
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);

  return (
    <Sheet
      title={t("foodEditor.saveAsRecipe.title")}
      subtitle={t("foodEditor.saveAsRecipe.subtitle", { count: items.length })}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.Field name="name" validators={{ onDynamic: ({ value }) => getNameError(value) }}>
        {field => (
          <NameField
            autoFocus
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="portions" validators={{ onDynamic: ({ value }) => getPortionCountError(value, finishedGrams) }}>
        {field => (
          <TextField
            {...NUMBER_INPUT_PROPS}
            label={t("foodEditor.saveAsRecipe.portions")}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <Button label={t("foodEditor.saveRecipe")} onPress={form.handleSubmit} />
    </Sheet>
  );
}
