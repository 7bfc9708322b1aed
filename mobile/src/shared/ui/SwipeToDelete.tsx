import type { ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "./Icon";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { spacing } from "./theme/measures";

const DELETE_DISTANCE = 96;

interface SwipeToDeleteProps {
  onDelete: () => void;
  testID?: string;
  children: ReactNode;
}

/** Deletes a row when it is swiped to the left. The screen must also offer a button that deletes it. */
export function SwipeToDelete({ onDelete, testID, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyleSheet();
  return (
    <ReanimatedSwipeable
      testID={testID}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpen={() => onDelete()}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" color="onDark" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.xl,
    backgroundColor: colors.negativeBanner,
  },
}));
