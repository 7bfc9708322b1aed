import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../i18n";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigation";
import { Text } from "./Text";
import { MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "./theme/measures";

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal = false,
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={isModal ? t("common.close") : t("common.back")}
        onPress={onBack}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
