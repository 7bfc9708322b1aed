import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { spacing } from "./theme/measures";

interface SectionLabelProps {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionLabel({ label, icon, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={16} color="accentText" />}
      <Text role="heading" variant="caption" color="secondaryText" weight="medium" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.sm },
  label: { flex: 1, textTransform: "uppercase", letterSpacing: 0.6 },
});
