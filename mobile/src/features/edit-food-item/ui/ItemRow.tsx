import type { ReactNode } from "react";
import { View } from "react-native";

import { type FoodItem, formatIngredientAmount, joinDetails } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { createStyleSheetHook, IconButton, spacing, Text, Touchable, WrapRow } from "@/shared/ui";

interface ItemRowProps {
  item: FoodItem;
  /** A whole number in the user's energy unit. */
  energy: number;
  /** Follows the name. */
  note?: string;
  onPress?: () => void;
  onSwap?: () => void;
}

/** An ingredient of a dish, or a food of a saved meal. */
export function ItemRow({ item, energy, note, onPress, onSwap }: ItemRowProps): ReactNode {
  const styles = useStyleSheet();
  const { foodUnit, energyUnit } = useUnits();
  const amount = formatIngredientAmount(item, foodUnit);
  const label = joinDetails([item.name, item.detail, amount, `${formatNumber(energy)} ${energyUnit}`, note], ", ");
  const content = (
    <>
      <View style={styles.texts}>
        <WrapRow style={styles.nameLine}>
          <Text weight="semibold" style={styles.lineText}>
            {item.name}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="success" style={styles.lineText}>
              {note}
            </Text>
          )}
        </WrapRow>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails([amount, item.detail])}
        </Text>
      </View>
      <Text weight="bold" style={styles.energy}>
        {formatNumber(energy)}
      </Text>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {onSwap && (
        <IconButton
          icon="swap-horizontal"
          color="accentText"
          label={t("foodEditor.swapNamed", { name: item.name })}
          onPress={onSwap}
        />
      )}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, borderBottomColor: colors.raised },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1 },
  nameLine: { alignItems: "baseline", columnGap: 6, rowGap: 0 },
  lineText: { maxWidth: "100%" },
  energy: { fontVariant: ["tabular-nums"] },
}));
