import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import type { Units } from "@/shared/lib/units";
import { FieldError, spacing, Text, TextField, WrapRow } from "@/shared/ui";

import type { AmountText } from "../model/goalAnswers";

const MINOR_UNITS = { st: "lb", ft: "in" } as const;

interface AmountFieldProps {
  label: string;
  unit: Units["weightUnit" | "heightUnit"];
  value: AmountText;
  placeholder?: AmountText;
  error: string | undefined;
  onChange: (value: AmountText) => void;
}

/** A weight or a height: one input, or two for stone and pounds and for feet and inches. */
export function AmountField({ label, unit, value, placeholder, error, onChange }: AmountFieldProps): ReactNode {
  const majorProps = {
    unit,
    value: value.major,
    placeholder: placeholder?.major,
    onChangeText: (major: string) => onChange({ ...value, major }),
  };
  if (unit !== "st" && unit !== "ft") {
    return <TextField {...majorProps} label={label} inputMode="decimal" maxLength={5} error={error} />;
  }

  const minorUnit = MINOR_UNITS[unit];
  return (
    <View style={styles.group}>
      <Text variant="detail" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <WrapRow>
        <TextField
          {...majorProps}
          label={t(`goal.amountParts.${unit}`, { label })}
          isLabelHidden
          isInvalid={Boolean(error)}
          inputMode="numeric"
          maxLength={2}
          containerStyle={styles.column}
        />
        <TextField
          label={t(`goal.amountParts.${minorUnit}`, { label })}
          isLabelHidden
          isInvalid={Boolean(error)}
          unit={minorUnit}
          inputMode="decimal"
          maxLength={4}
          value={value.minor}
          // Once `major` is typed, an empty `minor` is parsed as 0.
          placeholder={value.major === "" ? placeholder?.minor : "0"}
          onChangeText={minor => onChange({ ...value, minor })}
          containerStyle={styles.column}
        />
      </WrapRow>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs }, column: { flex: 1 } });
