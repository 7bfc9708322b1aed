import type { ReactNode } from "react";
import { View } from "react-native";

import { type FoodItem, formatItemAmount, joinDetails, listItemIngredients, sumShownNutrients } from "@/entities/food";
import { NutrientList } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { SectionLabel } from "@/shared/ui";

import { FoodSheet } from "./FoodSheet";
import { IngredientRows } from "./IngredientRows";

interface FoodDetailsSheetProps {
  item: FoodItem;
  /** Pass false where the sheet opens over the item's ingredients. */
  hasIngredientList?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows every nutrient and ingredient of an item, read-only. */
export function FoodDetailsSheet({
  item,
  hasIngredientList = true,
  onClose,
  children,
}: FoodDetailsSheetProps): ReactNode {
  const { foodUnit, energyUnit } = useUnits();
  return (
    <FoodSheet item={item} subtitle={joinDetails([formatItemAmount(item, foodUnit), item.detail])} onClose={onClose}>
      <NutrientList totals={sumShownNutrients([item], energyUnit)} energyUnit={energyUnit} />
      {hasIngredientList && item.recipe && (
        <View>
          <SectionLabel label={t("foodEditor.ingredients")} />
          <IngredientRows ingredients={listItemIngredients(item)} />
        </View>
      )}
      {children}
    </FoodSheet>
  );
}
