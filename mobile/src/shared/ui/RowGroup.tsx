import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { spacing } from "./theme/measures";

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyleSheet();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  group: { padding: 0, gap: 0, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.raised },
}));
