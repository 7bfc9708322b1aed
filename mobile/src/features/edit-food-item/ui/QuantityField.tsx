import type { ReactNode } from "react";
import { StyleSheet, type TextInputProps, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { t } from "@/shared/i18n";
import { Chip, FieldError, spacing, Text, TextField } from "@/shared/ui";

import { NUMBER_INPUT_PROPS } from "./numberInputProps";

const FIELD_WIDTH = 92;

interface QuantityFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  unitOptions: { label: string; accessibilityLabel?: string; isSelected: boolean; onPress: () => void }[];
}

/** A number beside a scrolling line of its units. */
export function QuantityField({
  label,
  isLabelHidden = false,
  error,
  unitOptions,
  ...inputProps
}: QuantityFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text aria-hidden variant="detail" color="secondaryText">
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <TextField
          {...NUMBER_INPUT_PROPS}
          {...inputProps}
          label={label}
          isLabelHidden
          isInvalid={Boolean(error)}
          style={inputProps.value !== "" && styles.filledInput}
          containerStyle={{ width: FIELD_WIDTH * Math.min(fontScale, 1.7) }}
        />
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t("foodEditor.unit")}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.units}
        >
          {unitOptions.map(option => (
            <Chip key={option.label} {...option} />
          ))}
        </ScrollView>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  // The units scroll to the edge of the screen.
  row: { flexDirection: "row", gap: spacing.sm, marginRight: -spacing.lg },
  filledInput: { fontWeight: "700" },
  units: { alignItems: "center", gap: spacing.sm, paddingRight: spacing.lg },
});
