import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatWeightChange, type WeighIn } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { formatWeight, type WeightUnit } from "@/shared/lib/weightUnits";
import { IconButton, spacing, SwipeToDelete, Text, Touchable } from "@/shared/ui";

interface HistoryRowProps {
  weighIn: WeighIn;
  previousWeighIn: WeighIn | undefined;
  dayLabel: string;
  unit: WeightUnit;
  onEdit: () => void;
  onDelete: () => void;
}

export function HistoryRow({ weighIn, previousWeighIn, dayLabel, unit, onEdit, onDelete }: HistoryRowProps): ReactNode {
  const weight = formatWeight(weighIn.weightKg, unit);
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${dayLabel}, ${weight}`}
          accessibilityHint={t("weight.history.editHint")}
          onPress={onEdit}
          style={styles.reading}
        >
          <View style={styles.day}>
            <Text>{dayLabel}</Text>
            {weighIn.source !== "manual" && (
              <Text variant="caption" color="secondaryText">
                {t(`weight.history.source.${weighIn.source}`)}
              </Text>
            )}
          </View>
          {previousWeighIn && (
            <Text variant="detail" color="secondaryText" style={styles.number}>
              {formatWeightChange(previousWeighIn.weightKg, weighIn.weightKg, unit)}
            </Text>
          )}
          <Text weight="semibold" style={styles.number}>
            {weight}
          </Text>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="secondaryText"
          label={t("weight.history.delete", { date: dayLabel })}
          onPress={onDelete}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  reading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  day: { flexGrow: 1, flexShrink: 1 },
  number: { fontVariant: ["tabular-nums"] },
});
