import type { ReactNode } from "react";
import { View } from "react-native";

import {
  describeItem,
  describeMacros,
  type FoodItem,
  formatItemAmount,
  joinDetails,
  sumShownNutrients,
} from "@/entities/food";
import { FoodLabel, MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import {
  createStyleSheetHook,
  Figure,
  Icon,
  IconButton,
  radii,
  spacing,
  SplitRow,
  SwipeToDelete,
  Text,
  Touchable,
  WrapRow,
} from "@/shared/ui";

interface DraftItemCardProps {
  item: FoodItem;
  onEdit: () => void;
  onSwap: () => void;
  onRemove: () => void;
}

/** Names a dish's ingredients, heaviest first. */
function describeIngredients({ recipe }: FoodItem): string | undefined {
  const ingredients = recipe && [...recipe.ingredients].sort((first, second) => second.grams - first.grams);
  return ingredients?.map(ingredient => ingredient.name).join(" · ");
}

export function DraftItemCard({ item, onEdit, onSwap, onRemove }: DraftItemCardProps): ReactNode {
  const styles = useStyleSheet();
  const units = useUnits();
  const nutrients = sumShownNutrients([item], units.energyUnit);
  const ingredients = describeIngredients(item);
  const footnote = joinDetails([item.userEdited && t("food.edited"), item.assumptions || item.detail]);
  return (
    <View style={styles.card}>
      <SwipeToDelete onDelete={onRemove}>
        <Touchable
          aria-label={describeItem(item, units)}
          accessibilityHint={joinDetails(
            [describeMacros(nutrients), ingredients, footnote, t("foodDay.editHint")],
            ", ",
          )}
          onPress={onEdit}
          style={styles.content}
        >
          <View style={styles.titleRow}>
            <SplitRow
              align="flex-start"
              value={<Figure variant="body" {...getEnergyFigure(nutrients.kcal, units.energyUnit)} />}
            >
              <FoodLabel item={item} weight="semibold" />
            </SplitRow>
          </View>
          <WrapRow style={styles.amountRow}>
            <View style={styles.amount}>
              <Text variant="detail" weight="medium">
                {formatItemAmount(item, units.foodUnit)}
              </Text>
            </View>
            <MacroLine nutrients={nutrients} />
          </WrapRow>
          {ingredients !== undefined && (
            <Text variant="caption" numberOfLines={2} style={styles.ingredients}>
              {ingredients}
            </Text>
          )}
          {footnote !== "" && (
            <View style={styles.footnoteRow}>
              {item.assumptions ? <Icon name="sparkles" size={14} color="accentText" /> : null}
              <Text variant="caption" color="secondaryText" style={styles.shrinkingText}>
                {footnote}
              </Text>
            </View>
          )}
        </Touchable>
        <View style={styles.swapButton}>
          <IconButton
            icon="swap-horizontal"
            color="accentText"
            label={t("meal.review.swap", { name: item.name })}
            onPress={onSwap}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  // The border separates the card from a sheet of the same colour.
  card: { overflow: "hidden", borderRadius: radii.card, borderWidth: 1, borderColor: colors.raised },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  amountRow: { alignItems: "center", columnGap: spacing.md, paddingRight: spacing.xxl },
  amount: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  ingredients: { paddingRight: spacing.xxl },
  footnoteRow: { flexDirection: "row", gap: spacing.xs, paddingRight: spacing.xxl },
  shrinkingText: { flexShrink: 1 },
  swapButton: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
}));
