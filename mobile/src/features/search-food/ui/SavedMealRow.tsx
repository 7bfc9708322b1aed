import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { joinDetails, listDraftItems, sumShownNutrients } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { AddButton, Text } from "@/shared/ui";

import type { FoodGroup } from "../model/useSavedMealSearch";
import { ResultRow } from "./ResultRow";

interface SavedMealRowProps extends FoodGroup {
  onAdd: () => void;
  onOpen: () => void;
}

export function SavedMealRow({ savedMeal, meal, onAdd, onOpen }: SavedMealRowProps): ReactNode {
  const { energyUnit } = useUnits();
  const items = listDraftItems(meal);
  const energy = formatEnergy(sumShownNutrients(items, energyUnit).kcal, energyUnit);
  const amount = t("food.foodCount", { count: items.length });
  const food = joinDetails([savedMeal?.name, amount, energy], ", ");
  return (
    <ResultRow
      items={items}
      name={
        <Text weight="medium" style={styles.name}>
          {savedMeal?.name}
        </Text>
      }
      amount={amount}
      details={items.map(item => item.name).join(", ")}
      accessibilityLabel={food}
      accessibilityHint={t("foodSearch.group.open")}
      onPress={onOpen}
      trailing={<AddButton label={t("foodSearch.addFood", { food })} onPress={onAdd} />}
    />
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
