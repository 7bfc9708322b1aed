import type { ReactNode } from "react";
import { View } from "react-native";

import { type FoodItem, getShownNutrients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatNumber, formatSignedNumber } from "@/shared/lib/numbers";
import { createStyleSheetHook, Figure, spacing, Text, Touchable } from "@/shared/ui";

import { describeItem, formatItemAmount, joinDetails } from "../../model/formatFood";
import type { FoodCandidate } from "../../model/searchResults";
import { AddButton } from "../AddButton";
import { FoodLabel } from "../FoodLabel";

interface CandidateRowProps extends FoodCandidate {
  /** The item to replace. The row then shows the difference in calories, and has no add button. */
  swappedItem?: FoodItem;
  /** Adds or swaps in `item` as shown. */
  onSelect: () => void;
  onChooseAmount: () => void;
}

function formatKcalDifference(item: FoodItem, swappedItem: FoodItem): string {
  const difference = getShownNutrients(item).kcal - getShownNutrients(swappedItem).kcal;
  return difference === 0 ? t("food.swap.sameCalories") : formatSignedNumber(difference);
}

export function CandidateRow({ item, useCount, swappedItem, onSelect, onChooseAmount }: CandidateRowProps): ReactNode {
  const styles = useStyleSheet();
  const food = describeItem(item);
  const details = joinDetails([
    item.detail,
    item.userEdited && t("food.edited"),
    useCount > 0 && t("food.search.useCount", { count: useCount }),
  ]);
  const difference = swappedItem && formatKcalDifference(item, swappedItem);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={swappedItem ? joinDetails([t("food.swap.swapTo", { food }), difference], ", ") : food}
        accessibilityHint={swappedItem ? undefined : t("food.search.chooseAmountHint")}
        onPress={swappedItem ? onSelect : onChooseAmount}
        style={styles.content}
      >
        <View style={styles.nameLine}>
          <FoodLabel item={item} />
          <Figure variant="body" value={formatNumber(getShownNutrients(item).kcal)} unit={t("food.units.kcal")} />
        </View>
        <View style={styles.detailLine}>
          <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.details}>
            {details}
          </Text>
          <Text variant="caption" color="secondaryText" align="right" style={styles.amount}>
            {joinDetails([item.grams !== swappedItem?.grams && formatItemAmount(item), difference])}
          </Text>
        </View>
      </Touchable>
      {!swappedItem && <AddButton label={t("food.search.addFood", { food })} onPress={onSelect} />}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  content: { flex: 1, gap: 2, minHeight: 58, paddingVertical: spacing.sm },
  nameLine: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  detailLine: { flexDirection: "row", gap: spacing.md },
  details: { flex: 1 },
  amount: { maxWidth: "55%" },
}));
