import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { HEIGHT_UNITS } from "@/shared/lib/units";
import { Chip, FieldError, SegmentedPicker, spacing, Text, TextField, WrapRow } from "@/shared/ui";

import type { GoalForm } from "../model/useGoalForm";
import { AmountField } from "./AmountField";

const SEXES = ["f", "m"] as const;

export function BodyFields({ form }: { form: GoalForm }): ReactNode {
  const { values, getError, setValues } = form;
  const heightUnitOptions = HEIGHT_UNITS.map(value => ({ value, label: t(`units.names.${value}`) }));
  return (
    <>
      <View style={styles.group}>
        <Text variant="detail" color="secondaryText">
          {t("goal.sex.label")}
        </Text>
        <WrapRow role="radiogroup">
          {SEXES.map(sex => (
            <Chip
              key={sex}
              label={t(`goal.sex.${sex}`)}
              isSelected={values.sex === sex}
              onPress={() => setValues({ sex })}
              style={styles.column}
            />
          ))}
        </WrapRow>
        <FieldError message={getError("sex")} />
      </View>
      <TextField
        label={t("goal.age")}
        unit={t("goal.years")}
        inputMode="numeric"
        maxLength={3}
        value={values.age}
        error={getError("age")}
        onChangeText={age => setValues({ age })}
      />
      <AmountField
        label={t("goal.height")}
        unit={values.units.heightUnit}
        value={values.height}
        error={getError("height")}
        onChange={height => setValues({ height })}
      />
      <SegmentedPicker options={heightUnitOptions} value={values.units.heightUnit} onChange={form.setHeightUnit} />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs }, column: { flex: 1 } });
