import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";

import { copyLoggedItem, type FoodItem, getNameError } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, Sheet, showToast, Text, useSheetSubmit } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { useSavedMealActions } from "../model/useOwnFoods";
import { NameField } from "./NameField";

interface SaveAsMealSheetProps {
  items: readonly FoodItem[];
  onClose: () => void;
}

/** Saves foods as a meal that logs each as its own entry. The log does not change. */
export function SaveAsMealSheet({ items, onClose }: SaveAsMealSheetProps): ReactNode {
  const { idGenerator } = useServices();
  const { saveMeal } = useSavedMealActions();

  function saveNamedMeal(name: string): boolean {
    const isSaved = saveMeal({ id: idGenerator.createId(), name, items: items.map(copyLoggedItem) });
    if (isSaved) showToast({ message: t("foodEditor.ownFoodSaved", { name }) });
    return isSaved;
  }

  const submitName = useSheetSubmit(saveNamedMeal, onClose);
  const form = useForm({
    defaultValues: { name: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => submitName(value.name.trim()),
  });
  useFormApiDraft(`saveAsMeal/${items.map(item => item.foodKey).join()}`, form);
  const hasUnsavedChanges = useStore(form.store, state => !state.isDefaultValue);

  return (
    <Sheet
      title={t("foodEditor.saveAsMeal.title")}
      subtitle={t("foodEditor.saveAsMeal.subtitle")}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <Text numberOfLines={3}>{items.map(item => item.name).join(", ")}</Text>
      <form.Field name="name" validators={{ onDynamic: ({ value }) => getNameError(value) }}>
        {field => (
          <NameField
            autoFocus
            placeholder={t("foodEditor.saveAsMeal.namePlaceholder")}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      <Button label={t("foodEditor.saveAsMeal.submit")} onPress={form.handleSubmit} />
    </Sheet>
  );
}
