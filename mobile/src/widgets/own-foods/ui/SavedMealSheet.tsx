import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodItem, getNameError, getShownNutrients, type SavedMeal, useCurrentMealSlot } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import {
  EditorLayout,
  FoodEditorSheet,
  ItemRow,
  ItemTotals,
  NameField,
  useSavedMealActions,
} from "@/features/edit-food-item";
import { FoodPickerSheet } from "@/features/search-food";
import { t } from "@/shared/i18n";
import { getDisplayedEnergy } from "@/shared/lib/units";
import { Button, FieldError, Sheet, SheetActions, useFormDraft, useSheetSubmit } from "@/shared/ui";

interface SavedMealFormProps {
  initialMeal: SavedMeal;
  onEdit: () => void;
  onSave: (meal: SavedMeal) => void;
  onDelete: () => void;
}

function SavedMealForm({ initialMeal, onEdit, onSave, onDelete }: SavedMealFormProps): ReactNode {
  const slot = useCurrentMealSlot();
  const { energyUnit } = useUnits();
  const [meal, setMeal] = useState(initialMeal);
  // Picking at the index after the last item adds a food.
  const [request, setRequest] = useState<{ action: "edit" | "pick"; index: number } | null>(null);
  const { name, items } = meal;
  const requestedItem = request ? items[request.index] : undefined;
  const closeSheet = (): void => setRequest(null);
  useFormDraft({ formKey: `savedMeal/${meal.id}`, defaultValues: initialMeal, values: meal, onRestore: updateMeal });

  function updateMeal(changes: Partial<SavedMeal>): void {
    setMeal({ ...meal, ...changes });
    onEdit();
  }

  function replaceItem(index: number, replacements: FoodItem[]): boolean {
    updateMeal({ items: [...items.slice(0, index), ...replacements, ...items.slice(index + 1)] });
    closeSheet();
    return true;
  }

  function submitMeal(): void {
    if (getNameError(name) === null && items.length > 0) onSave({ ...meal, name: name.trim() });
  }

  return (
    <EditorLayout
      isFullHeight
      footer={
        <SheetActions
          primary={{ label: t("foodEditor.saveAsMeal.submit"), onPress: submitMeal }}
          destructive={{ label: t("foodEditor.remove"), onPress: onDelete }}
        />
      }
    >
      <ItemTotals items={items} />
      <NameField value={name} error={getNameError(name)} onChangeText={text => updateMeal({ name: text })} />
      <View>
        {items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            energy={getDisplayedEnergy(getShownNutrients(item, energyUnit).kcal, energyUnit)}
            onPress={() => setRequest({ action: "edit", index })}
            onSwap={() => setRequest({ action: "pick", index })}
          />
        ))}
        <Button
          variant="link"
          icon="add"
          label={t("ownFoods.addFood")}
          onPress={() => setRequest({ action: "pick", index: items.length })}
          style={styles.addButton}
        />
        <FieldError message={items.length === 0 ? t("ownFoods.foodRequired") : null} />
      </View>
      {request?.action === "pick" && (
        <FoodPickerSheet
          slot={slot}
          swappedItem={requestedItem}
          onSelect={item => replaceItem(request.index, [item])}
          onClose={closeSheet}
        />
      )}
      {request?.action === "edit" && requestedItem && (
        <FoodEditorSheet
          item={requestedItem}
          slot={slot}
          PickerSheet={FoodPickerSheet}
          onSave={item => replaceItem(request.index, [item])}
          onDelete={() => replaceItem(request.index, [])}
          onClose={closeSheet}
        />
      )}
    </EditorLayout>
  );
}

export function SavedMealSheet({ meal, onClose }: { meal: SavedMeal; onClose: () => void }): ReactNode {
  const { saveMeal, removeMeal } = useSavedMealActions();
  const [isEdited, setIsEdited] = useState(false);
  const submitMeal = useSheetSubmit(saveMeal, onClose);
  const submitRemoval = useSheetSubmit(removeMeal, onClose);
  return (
    <Sheet
      isFullHeight
      title={t("ownFoods.savedMeal")}
      subtitle={t("foodEditor.manual.editSubtitle")}
      hasUnsavedChanges={isEdited}
      onClose={onClose}
    >
      <SavedMealForm
        initialMeal={meal}
        onEdit={() => setIsEdited(true)}
        onSave={submitMeal}
        onDelete={() => submitRemoval(meal)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: "flex-start" } });
