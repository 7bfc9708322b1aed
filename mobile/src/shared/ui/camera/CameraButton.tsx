import type { ReactNode } from "react";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { createStyleSheetHook } from "../theme/colorSchemeContext";
import { MAX_FIXED_FONT_SCALE, radii, spacing } from "../theme/measures";
import { Touchable } from "../Touchable";

interface CameraButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** Shown beside the icon. */
  text?: string;
  onPress: () => void;
  /** Fills the button with the accent colour, for a setting that is on. */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A round button that stays legible over any camera image. */
export function CameraButton({ icon, label, text, onPress, isActive, isDisabled }: CameraButtonProps): ReactNode {
  const styles = useStyleSheet();
  const contentColor = isActive ? "onAccent" : "onDark";
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, text !== undefined && styles.withText, isActive && styles.active]}
    >
      <Icon name={icon} size={text === undefined ? 24 : 20} color={contentColor} />
      {text !== undefined && (
        <Text
          variant="detail"
          weight="semibold"
          color={contentColor}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  button: { flexDirection: "row", alignItems: "center", borderRadius: radii.pill, backgroundColor: colors.scrim },
  withText: { maxWidth: "100%", gap: spacing.xs, paddingHorizontal: spacing.md },
  active: { backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
