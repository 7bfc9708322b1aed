import type { ReactNode } from "react";
import { View } from "react-native";

import { type FoodItem, getShownNutrients } from "@/entities/food";
import { describeItem, describeMacros, FoodLabel, formatItemAmount, joinDetails, MacroLine } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import {
  createStyleSheetHook,
  Figure,
  Icon,
  IconButton,
  radii,
  spacing,
  SwipeToDelete,
  Text,
  Touchable,
  WrapRow,
} from "@/shared/ui";

interface ReviewItemCardProps {
  item: FoodItem;
  onEdit: () => void;
  onSwap: () => void;
  onRemove: () => void;
}

export function ReviewItemCard({ item, onEdit, onSwap, onRemove }: ReviewItemCardProps): ReactNode {
  const styles = useStyleSheet();
  const nutrients = getShownNutrients(item);
  const footnote = joinDetails([item.userEdited && t("food.edited"), item.assumptions || item.detail]);
  return (
    <View style={styles.card}>
      <SwipeToDelete onDelete={onRemove}>
        <Touchable
          aria-label={describeItem(item)}
          accessibilityHint={joinDetails([describeMacros(nutrients), footnote, t("food.day.editHint")], ", ")}
          onPress={onEdit}
          style={styles.content}
        >
          <View style={styles.titleRow}>
            <FoodLabel item={item} weight="semibold" />
            <Figure variant="body" value={formatNumber(nutrients.kcal)} unit={t("food.units.kcal")} />
          </View>
          <WrapRow style={styles.amountRow}>
            <View style={styles.amount}>
              <Text variant="detail" weight="medium">
                {formatItemAmount(item)}
              </Text>
            </View>
            <MacroLine nutrients={nutrients} />
          </WrapRow>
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
  card: { overflow: "hidden", borderRadius: radii.card },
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
  footnoteRow: { flexDirection: "row", gap: spacing.xs, paddingRight: spacing.xxl },
  shrinkingText: { flexShrink: 1 },
  swapButton: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
}));
