import type { ReactNode } from "react";
import { View } from "react-native";

import { useWeightUnit } from "@/entities/profile";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { type CalendarDate, countDaysBetween, formatDate } from "@/shared/lib/calendarDate";
import { formatNumber, formatSignedNumber, roundTo } from "@/shared/lib/numbers";
import { convertFromKg } from "@/shared/lib/weightUnits";
import { createStyleSheetHook, Figure, radii, spacing, Text, Touchable } from "@/shared/ui";

import type { ComparedPair, Side } from "../model/comparedPair";

const SIDES: Side[] = ["before", "after"];

/** Returns the weight as it is displayed, so that the change equals the difference of the two visible numbers. */
function useDisplayedWeight(date: CalendarDate): number | null {
  const unit = useWeightUnit();
  const weighIn = useAccountStore(createWeighInStore, state => selectWeighIn(state, date));
  return weighIn && roundTo(convertFromKg(weighIn.weightKg, unit), 1);
}

interface ComparisonSummaryProps {
  pair: ComparedPair;
  activeSide: Side;
  onSelectSide: (side: Side) => void;
}

export function ComparisonSummary({ pair, activeSide, onSelectSide }: ComparisonSummaryProps): ReactNode {
  const styles = useStyleSheet();
  const unit = useWeightUnit();
  const weights = { before: useDisplayedWeight(pair.before.date), after: useDisplayedWeight(pair.after.date) };
  const dayCount = countDaysBetween(pair.before.date, pair.after.date);
  return (
    <>
      <View style={styles.change}>
        {weights.before === null || weights.after === null ? (
          <Figure
            variant="title"
            value={formatNumber(dayCount)}
            unit={t("photos.compare.daysApart", { count: dayCount })}
          />
        ) : (
          <Figure
            variant="title"
            value={`${formatSignedNumber(weights.after - weights.before, 1)} ${unit}`}
            unit={t("photos.compare.inDays", { count: dayCount })}
          />
        )}
      </View>
      <View style={styles.sides}>
        {SIDES.map(side => {
          const weight = weights[side];
          const sideText = t(`photos.compare.${side}`);
          const dateText = formatDate(pair[side].date, "d MMM yyyy");
          const weightText = weight === null ? t("photos.noWeighIn") : `${formatNumber(weight, 1)} ${unit}`;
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  sideHeader: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
  activeSide: { borderColor: colors.accentText },
}));
