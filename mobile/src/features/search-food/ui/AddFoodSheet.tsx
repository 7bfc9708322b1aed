import { type ReactNode, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { type FoodItem, joinDetails, type MealSlot, sumShownNutrients } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { ManualFoodSheet, QuickAddSheet } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import {
  Button,
  createStyleSheetHook,
  Icon,
  MIN_TOUCH_SIZE,
  Sheet,
  spacing,
  Text,
  useDoubleTapFilter,
  WrapRow,
} from "@/shared/ui";

import { FoodPickerSheet } from "./FoodPickerSheet";
import { FoodSearch } from "./FoodSearch";
import { ShortcutTile } from "./ShortcutTile";

interface AddFoodSheetProps {
  title: string;
  /** Identifies what the foods are added to, such as a date. */
  destinationKey: string;
  /** Ranks the user's foods. */
  slot: MealSlot;
  initialQuery?: string;
  /** Reads amounts as weighed before cooking. */
  isIngredient?: boolean;
  /** The items of the meal so far, for the running total. */
  mealItems: readonly FoodItem[];
  /** Follows the running total. */
  totalSuffix?: string;
  /** Returns whether the items were stored. */
  onAdd: (items: FoodItem[]) => boolean;
  /** Removes the last `itemCount` items that `onAdd` stored and that are not yet removed, and returns whether it did. */
  onUndoAdd: (itemCount: number) => boolean;
  /** When set, the sheet also leads to the meal scanner: to its camera, or with a `description` to estimate. */
  onScanMeal?: (description?: string) => void;
  /** When set, the sheet also leads to the user's recipes, saved meals and foods. */
  onOpenRecipes?: () => void;
  onClose: () => void;
  /** Shown at the top of the list. */
  children?: ReactNode;
}

function describeAddition(items: readonly FoodItem[]): string {
  const [item] = items;
  const name = item && items.length === 1 ? item.name : t("food.foodCount", { count: items.length });
  return t("foodSearch.added", { name });
}

/** Adds any number of foods. The running total is in the header, where the keyboard cannot cover it. */
export function AddFoodSheet({
  title,
  destinationKey,
  slot,
  initialQuery,
  isIngredient,
  mealItems,
  totalSuffix,
  onAdd,
  onUndoAdd,
  onScanMeal,
  onOpenRecipes,
  onClose,
  children,
}: AddFoodSheetProps): ReactNode {
  const styles = useStyleSheet();
  const { energyUnit } = useUnits();
  const runSingleTap = useDoubleTapFilter();
  const [additions, setAdditions] = useState<FoodItem[][]>([]);
  const [openForm, setOpenForm] = useState<"quickAdd" | "manualEntry" | null>(null);
  const lastAddition = additions.at(-1);
  const { kcal } = sumShownNutrients(mealItems, energyUnit);
  const mealTotal = [t("food.foodCount", { count: mealItems.length }), formatEnergy(kcal, energyUnit)];

  function addItems(items: FoodItem[]): boolean {
    const isStored = onAdd(items);
    if (isStored) {
      setAdditions(current => [...current, items]);
      AccessibilityInfo.announceForAccessibility(describeAddition(items));
    }
    return isStored;
  }

  function addItem(item: FoodItem): boolean {
    return addItems([item]);
  }

  function undoAdd(): boolean {
    const isUndone = lastAddition !== undefined && onUndoAdd(lastAddition.length);
    if (isUndone) setAdditions(additions.slice(0, -1));
    return isUndone;
  }

  const shortcuts = (
    <WrapRow>
      {onScanMeal && <ShortcutTile icon="camera-outline" label={t("food.actions.scanMeal")} onPress={onScanMeal} />}
      <ShortcutTile icon="flash-outline" label={t("food.actions.quickAdd")} onPress={() => setOpenForm("quickAdd")} />
      <ShortcutTile
        icon="create-outline"
        label={t("food.actions.manualEntry")}
        onPress={() => setOpenForm("manualEntry")}
      />
      {onOpenRecipes && <ShortcutTile icon="book-outline" label={t("foodSearch.recipes")} onPress={onOpenRecipes} />}
    </WrapRow>
  );

  const footer = lastAddition !== undefined && (
    <WrapRow style={styles.footer}>
      <Icon name="checkmark-circle" color="success" />
      <Text variant="detail" numberOfLines={2} style={styles.confirmation}>
        {describeAddition(lastAddition)}
      </Text>
      <Button variant="link" label={t("common.undo")} onPress={() => runSingleTap("undo", undoAdd)} />
      <Button label={t("common.done")} onPress={onClose} style={styles.doneButton} />
    </WrapRow>
  );

  return (
    <Sheet
      isFullHeight
      title={title}
      subtitle={joinDetails([...(mealItems.length > 0 ? mealTotal : []), totalSuffix])}
      onClose={onClose}
    >
      <FoodSearch
        slot={slot}
        initialQuery={initialQuery}
        isIngredient={isIngredient}
        allowsGroups
        PickerSheet={FoodPickerSheet}
        onSelect={addItems}
        onEstimate={onScanMeal}
        listHeader={children}
        shortcuts={shortcuts}
        footer={footer}
      />
      {openForm === "quickAdd" && (
        <QuickAddSheet destinationKey={destinationKey} onAdd={addItem} onClose={() => setOpenForm(null)} />
      )}
      {openForm === "manualEntry" && <ManualFoodSheet onAdd={addItem} onClose={() => setOpenForm(null)} />}
    </Sheet>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  footer: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  confirmation: { flexGrow: 1, flexBasis: "35%" },
  doneButton: { minHeight: MIN_TOUCH_SIZE, marginLeft: spacing.sm },
}));
