import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import type { AmountInput, WeightUnit } from "@/shared/lib/units";
import { spacing, Text } from "@/shared/ui";

/** Shows the typed weight. A part that has no digit yet is a dimmed zero. */
export function PadFigure({ input, unit }: { input: AmountInput; unit: WeightUnit }): ReactNode {
  const majorPart = { text: input.major, unit };
  const parts = unit === "st" ? [majorPart, { text: input.minor, unit: "lb" }] : [majorPart];
  const weight = parts.map(part => `${part.text || "0"} ${part.unit}`).join(" ");
  return (
    <View accessible aria-live="polite" aria-label={t("weight.pad.value", { weight })} style={styles.figure}>
      {parts.map(part => (
        <Fragment key={part.unit}>
          <Text
            variant="largeFigure"
            color={part.text ? "text" : "secondaryText"}
            maxFontSizeMultiplier={1}
            style={unit === "st" ? styles.stoneValue : styles.value}
          >
            {part.text || "0"}
          </Text>
          <Text variant="title" weight="medium" color="secondaryText" style={part.unit === "st" && styles.stoneUnit}>
            {part.unit}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: spacing.xs },
  value: { fontSize: 76, lineHeight: 88 },
  stoneValue: { fontSize: 60, lineHeight: 88 },
  stoneUnit: { marginRight: spacing.sm },
});
