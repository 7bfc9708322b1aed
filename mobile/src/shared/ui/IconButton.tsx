import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useControlFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./theme/colors";
import { radii } from "./theme/measures";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFilled = false, isDisabled }: IconButtonProps): ReactNode {
  const fill = useControlFill();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && fill]}
    >
      <Icon name={icon} size={isFilled ? 22 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", borderRadius: radii.control } });
