import { type ReactNode, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { type FoodItem, type MealSlot, sumShownNutrients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, createStyleSheetHook, Icon, MIN_TOUCH_SIZE, Sheet, spacing, Text, WrapRow } from "@/shared/ui";

import { formatKcal, joinDetails } from "../../model/formatFood";
import { ManualFoodSheet } from "../ManualFoodSheet";
import { QuickAddSheet } from "../QuickAddSheet";
import { FoodSearch } from "./FoodSearch";
import { ShortcutTile } from "./ShortcutTile";

interface AddFoodSheetProps {
  title: string;
  /** Ranks the user's foods. */
  slot: MealSlot;
  initialQuery?: string;
  /** The items of the meal so far, for the running total. */
  mealItems: readonly FoodItem[];
  /** Follows the running total. */
  totalSuffix?: string;
  /** Returns whether the item was stored. */
  onAdd: (item: FoodItem) => boolean;
  /** Removes the last item that `onAdd` stored and that is not yet removed, and returns whether it did. */
  onUndoAdd: () => boolean;
  /** When set, the sheet also leads to the meal scanner. */
  onScanMeal?: () => void;
  onClose: () => void;
  /** Shown at the top of the list. */
  children?: ReactNode;
}

/** Adds any number of foods. The running total is in the header, where the keyboard cannot cover it. */
export function AddFoodSheet({
  title,
  slot,
  initialQuery,
  mealItems,
  totalSuffix,
  onAdd,
  onUndoAdd,
  onScanMeal,
  onClose,
  children,
}: AddFoodSheetProps): ReactNode {
  const styles = useStyleSheet();
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const [openForm, setOpenForm] = useState<"quickAdd" | "manualEntry" | null>(null);
  const lastAddedName = addedNames.at(-1);
  const mealTotal = [t("food.foodCount", { count: mealItems.length }), formatKcal(sumShownNutrients(mealItems).kcal)];

  function addItem(item: FoodItem): boolean {
    const isStored = onAdd(item);
    if (isStored) {
      setAddedNames(names => [...names, item.name]);
      AccessibilityInfo.announceForAccessibility(t("food.search.added", { name: item.name }));
    }
    return isStored;
  }

  function undoAdd(): void {
    if (onUndoAdd()) setAddedNames(names => names.slice(0, -1));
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
    </WrapRow>
  );

  const footer = lastAddedName !== undefined && (
    <WrapRow style={styles.footer}>
      <Icon name="checkmark-circle" color="success" />
      <Text variant="detail" numberOfLines={2} style={styles.confirmation}>
        {t("food.search.added", { name: lastAddedName })}
      </Text>
      <Button variant="link" label={t("common.undo")} onPress={undoAdd} />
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
        onSelect={addItem}
        listHeader={children}
        shortcuts={shortcuts}
        footer={footer}
      />
      {openForm === "quickAdd" && <QuickAddSheet onAdd={addItem} onClose={() => setOpenForm(null)} />}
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
