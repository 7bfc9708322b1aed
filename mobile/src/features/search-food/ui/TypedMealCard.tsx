import type { ReactNode } from "react";
import { View } from "react-native";

import {
  describeItem,
  type DraftMeal,
  formatItemAmount,
  getShownNutrients,
  joinDetails,
  listDraftItems,
  sumShownNutrients,
} from "@/entities/food";
import { FoodIcon, FoodLabel, MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatEnergy, getEnergyFigure } from "@/shared/lib/units";
import { Button, Card, createStyleSheetHook, Figure, Icon, spacing, Text, Touchable, WrapRow } from "@/shared/ui";

const ICON_SIZE = 28;

interface TypedMealCardProps {
  meal: DraftMeal;
  onAdd: () => void;
  onOpen: () => void;
}

/** Lists the foods that were typed into the search field. The button is on top, where the keyboard cannot cover it. */
export function TypedMealCard({ meal, onAdd, onOpen }: TypedMealCardProps): ReactNode {
  const styles = useStyleSheet();
  const units = useUnits();
  const { energyUnit, foodUnit } = units;
  const items = listDraftItems(meal);
  const totals = sumShownNutrients(items, energyUnit);
  const phrases = meal.unmatchedPhrases.map(text => t("meal.quotation", { text })).join(", ");
  const unmatchedText = phrases !== "" && t("foodSearch.group.unmatched", { phrases });
  return (
    <Card style={styles.card}>
      <Button
        label={joinDetails([t("foodSearch.group.add", { count: items.length }), formatEnergy(totals.kcal, energyUnit)])}
        onPress={onAdd}
      />
      <Touchable
        aria-label={joinDetails(
          [t("foodSearch.group.open"), ...items.map(item => describeItem(item, units)), unmatchedText],
          ". ",
        )}
        onPress={onOpen}
        style={styles.lines}
      >
        {unmatchedText && (
          <View style={styles.line}>
            <Icon name="help-circle-outline" size={ICON_SIZE} color="warning" />
            <Text variant="detail" style={styles.unmatchedText}>
              {unmatchedText}
            </Text>
          </View>
        )}
        {items.map((item, index) => (
          <View key={index} style={styles.line}>
            <FoodIcon food={item} size={ICON_SIZE} />
            <FoodLabel item={item} details={formatItemAmount(item, foodUnit)} />
            <Figure variant="body" {...getEnergyFigure(getShownNutrients(item, energyUnit).kcal, energyUnit)} />
          </View>
        ))}
        <WrapRow style={styles.summary}>
          <MacroLine nutrients={totals} />
          <Text variant="detail" weight="semibold" color="accentText">
            {t("foodSearch.group.open")}
          </Text>
        </WrapRow>
      </Touchable>
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  // In the light scheme, accent and macro text are below 4.5:1 on the default `raised` background.
  card: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  lines: { gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  unmatchedText: { flex: 1 },
  summary: { justifyContent: "space-between", marginTop: spacing.xs },
}));
