import type { ReactNode } from "react";
import { StyleSheet, Switch, useWindowDimensions, View } from "react-native";

import { useControlFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { Touchable } from "./Touchable";

/** Larger text would break inside a word in the column beside `detail`. */
const MAX_SIDE_VALUE_FONT_SCALE = 1.3;

interface RowContentProps {
  title: string;
  /** Shown opposite `title`. Without `detail`, or with large text, it moves below `title` when it does not fit. */
  value?: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({ title, value, detail, icon, isDestructive }: RowContentProps): ReactNode {
  const iconFill = useControlFill();
  const isValueAtSide = useWindowDimensions().fontScale <= MAX_SIDE_VALUE_FONT_SCALE && Boolean(detail);
  return (
    <>
      {icon && (
        <View style={[styles.iconTile, iconFill]}>
          <Icon name={icon} color={isDestructive ? "error" : "accentText"} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? "error" : "text"} style={styles.lineText}>
            {title}
          </Text>
          {value && !isValueAtSide ? (
            <Text color="secondaryText" style={styles.lineText}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="detail" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      {value && isValueAtSide ? (
        <Text color="secondaryText" align="right" style={styles.sideValue}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactNode {
  const children = (
    <>
      <RowContent {...content} />
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable
      aria-label={content.value ? `${content.title}, ${content.value}` : content.title}
      accessibilityHint={content.detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      {children}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          accessibilityLabel={content.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.switchOffTrack }}
          thumbColor={colors.onDark}
        />
      }
    />
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={content.title}
      accessibilityHint={content.detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "accentText" : "secondaryText"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
  sideValue: { maxWidth: "40%" },
  lineText: { maxWidth: "100%" },
});
