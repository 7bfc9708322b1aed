import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createDefaultItem, formatItemAmount, sumShownNutrients } from "@/entities/food";
import { MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { Figure, spacing, Text, WrapRow } from "@/shared/ui";

import { convertDraftToFood } from "../model/recipeDraft";
import type { RecipeDraft } from "../model/recipeDraftStore";

interface RecipeTotalsProps {
  draft: RecipeDraft;
  /** Whether the draft has a valid number of portions or cooked weight. */
  hasValidYield: boolean;
  /** Shown beside the totals. */
  children: ReactNode;
}

/** The totals of one portion, else of 100 g, else of the whole recipe. */
export function RecipeTotals({ draft, hasValidYield, children }: RecipeTotalsProps): ReactNode {
  const { energyUnit, foodUnit } = useUnits();
  if (draft.ingredients.length === 0) return children;
  const recipe = convertDraftToFood(hasValidYield ? draft : { ...draft, portionText: "1", cookedWeightText: "" });
  const item = createDefaultItem(recipe);
  const totals = sumShownNutrients([item], energyUnit);
  return (
    <WrapRow style={styles.row}>
      <View accessible aria-live="polite" style={styles.totals}>
        <Text variant="caption" color="secondaryText">
          {hasValidYield ? formatItemAmount(item, foodUnit) : t("recipes.wholeRecipe")}
        </Text>
        <Figure variant="title" {...getEnergyFigure(totals.kcal, energyUnit)} />
        <MacroLine nutrients={totals} />
      </View>
      <View style={styles.action}>{children}</View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", columnGap: spacing.md },
  totals: { flexGrow: 3, flexShrink: 1 },
  action: { flexGrow: 1 },
});
