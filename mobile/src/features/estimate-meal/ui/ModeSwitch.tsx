import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { SegmentedPicker, spacing } from "@/shared/ui";

import { INPUT_MODES, type InputMode } from "../model/mealInput";

export function ModeSwitch({ mode, onChange }: { mode: InputMode; onChange: (mode: InputMode) => void }): ReactNode {
  const options = INPUT_MODES.map(value => ({ value, label: t(`meal.modes.${value}`) }));
  return (
    <View style={styles.container}>
      <SegmentedPicker options={options} value={mode} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
