import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { addDraftItems, type FoodItem, listDraftItems, sumShownNutrients } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import type { FoodPicker } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { Button, Sheet, spacing, useSheetSubmit } from "@/shared/ui";

import type { FoodGroup } from "../model/useSavedMealSearch";
import { DraftMealList, type DraftSheetRequest } from "./DraftMealList";
import { DraftRowSheet } from "./DraftRowSheet";

interface FoodGroupSheetProps extends FoodPicker {
  group: FoodGroup;
  /** Returns whether the items were stored. */
  onAdd: (items: FoodItem[]) => boolean;
  onClose: () => void;
}

/** Corrects typed foods, or a copy of a saved meal, before they are added. */
export function FoodGroupSheet({ group, slot, PickerSheet, onAdd, onClose }: FoodGroupSheetProps): ReactNode {
  const { energyUnit } = useUnits();
  const [meal, setMeal] = useState(group.meal);
  const [request, setRequest] = useState<DraftSheetRequest | null>(null);
  const submitItems = useSheetSubmit(onAdd, onClose);
  const items = listDraftItems(meal);

  function addItem(item: FoodItem, phrase: string | undefined): boolean {
    setMeal(addDraftItems(meal, [item], phrase));
    return true;
  }

  return (
    <Sheet
      isFullHeight
      title={group.savedMeal?.name ?? t("foodSearch.group.title")}
      subtitle={t("meal.review.total", { kcal: formatEnergy(sumShownNutrients(items, energyUnit).kcal, energyUnit) })}
      hasUnsavedChanges={meal !== group.meal}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.list}>
        <DraftMealList meal={meal} updateMeal={setMeal} onOpenSheet={setRequest} />
      </BottomSheetScrollView>
      <Button
        label={t("foodSearch.group.add", { count: items.length })}
        isDisabled={items.length === 0}
        onPress={() => submitItems(items)}
        style={styles.addButton}
      />
      {request?.kind === "add" && (
        <PickerSheet
          slot={slot}
          initialQuery={request.phrase}
          onSelect={item => addItem(item, request.phrase)}
          onClose={() => setRequest(null)}
        />
      )}
      {request !== null && request.kind !== "add" && (
        <DraftRowSheet
          {...request}
          meal={meal}
          updateMeal={setMeal}
          slot={slot}
          PickerSheet={PickerSheet}
          onClose={() => setRequest(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  addButton: { margin: spacing.lg, marginTop: spacing.sm },
});
