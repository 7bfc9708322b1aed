import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { WrapRow } from "./WrapRow";

/** The width of a 13-letter word at the default text size. */
const MIN_LABEL_WIDTH = 110;

interface SplitRowProps {
  value: ReactNode;
  align?: "center" | "flex-start";
  children: ReactNode;
}

/** Shows `value` opposite `children`, or below them where large text would otherwise break inside a word. */
export function SplitRow({ value, align = "center", children }: SplitRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <WrapRow style={[styles.row, { alignItems: align }]}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{children}</View>
      {value}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, rowGap: 0 },
  label: { flexDirection: "row", flexGrow: 1, flexShrink: 1 },
});
