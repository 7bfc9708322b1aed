import type { ReactNode } from "react";
import { View } from "react-native";

import { useUnits } from "@/entities/profile";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { formatNumber } from "@/shared/lib/numbers";
import { formatFigure, formatWeight, getWeightChangeFigure } from "@/shared/lib/units";
import { createStyleSheetHook, Figure, getSurfaceFill, radii, spacing, Text, Touchable } from "@/shared/ui";

import type { ComparedPair, Side } from "../model/comparedPair";

const SIDES: Side[] = ["before", "after"];

function useWeightKg(date: CalendarDate): number | null {
  return useAccountStore(createWeighInStore, state => selectWeighIn(state, date)?.weightKg ?? null);
}

interface ComparisonSummaryProps {
  pair: ComparedPair;
  activeSide: Side;
  onSelectSide: (side: Side) => void;
}

export function ComparisonSummary({ pair, activeSide, onSelectSide }: ComparisonSummaryProps): ReactNode {
  const styles = useStyleSheet();
  const unit = useUnits().weightUnit;
  const weightsKg = { before: useWeightKg(pair.before.date), after: useWeightKg(pair.after.date) };
  const dayCount = countDaysBetween(pair.before.date, pair.after.date);
  return (
    <>
      <View style={styles.change}>
        {weightsKg.before === null || weightsKg.after === null ? (
          <Figure
            variant="title"
            value={formatNumber(dayCount)}
            unit={t("photos.compare.daysApart", { count: dayCount })}
          />
        ) : (
          <Figure
            variant="title"
            value={formatFigure(getWeightChangeFigure(weightsKg.before, weightsKg.after, unit))}
            unit={t("photos.compare.inDays", { count: dayCount })}
          />
        )}
      </View>
      <View style={styles.sides}>
        {SIDES.map(side => {
          const weightKg = weightsKg[side];
          const sideText = t(`photos.compare.${side}`);
          const dateText = formatDate(pair[side].date, "shortDate");
          const weightText = weightKg === null ? t("photos.noWeighIn") : formatWeight(weightKg, unit);
          return (
            <Touchable
              key={side}
              role="radio"
              aria-checked={side === activeSide}
              aria-label={`${sideText}, ${dateText}, ${weightText}`}
              onPress={() => onSelectSide(side)}
              style={[styles.side, side === activeSide && styles.activeSide]}
            >
              <View style={styles.sideHeader}>
                <Text variant="caption" color="secondaryText">
                  {sideText}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {weightText}
                </Text>
              </View>
              <Text weight="semibold">{dateText}</Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  change: { alignItems: "center" },
  sides: { flexDirection: "row", gap: spacing.sm },
  side: {
    flex: 1,
    justifyContent: "flex-start",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.surface,
    ...getSurfaceFill(colors),
  },
  sideHeader: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
  activeSide: { borderColor: colors.accentText },
}));
