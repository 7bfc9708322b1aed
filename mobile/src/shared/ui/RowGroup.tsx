import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { useControlFill } from "./containerContext";
import { spacing } from "./theme/measures";

function Divider(): ReactNode {
  return <View style={[styles.divider, useControlFill()]} />;
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
