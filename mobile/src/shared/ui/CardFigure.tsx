import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Figure } from "./Figure";
import { Text } from "./Text";
import { spacing } from "./theme/measures";
import { WrapRow } from "./WrapRow";

interface CardFigureProps {
  title: string;
  value: string;
  unit: string;
  /** Shown opposite the figure. */
  note?: string;
}

/** The main figure of a card, under a small title. */
export function CardFigure({ title, value, unit, note }: CardFigureProps): ReactNode {
  return (
    <View>
      <Text role="heading" variant="detail" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      <WrapRow style={styles.row}>
        <Figure variant="figure" value={value} unit={unit} />
        {note !== undefined && (
          <Text variant="detail" color="secondaryText">
            {note}
          </Text>
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves room for a button in the corner of the card.
  title: { marginRight: spacing.xxl },
  row: { alignItems: "baseline", justifyContent: "space-between", rowGap: 0 },
});
