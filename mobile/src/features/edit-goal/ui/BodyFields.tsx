import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Chip, FieldError, spacing, Text, TextField, WrapRow } from "@/shared/ui";

import type { GoalForm } from "../model/useGoalForm";

const SEXES = ["f", "m"] as const;

export function BodyFields({ form }: { form: GoalForm }): ReactNode {
  const { values, getError, setValues } = form;
  const isMetric = values.unit === "kg";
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
      <View style={styles.group}>
        <WrapRow>
          <TextField
            label={isMetric ? t("goal.height") : t("goal.heightFeet")}
            unit={isMetric ? "cm" : "ft"}
            inputMode={isMetric ? "decimal" : "numeric"}
            maxLength={isMetric ? 5 : 1}
            value={values.height}
            onChangeText={height => setValues({ height })}
            containerStyle={styles.column}
          />
          {!isMetric && (
            <TextField
              label={t("goal.heightInches")}
              unit="in"
              inputMode="decimal"
              maxLength={4}
              value={values.heightInches}
              onChangeText={heightInches => setValues({ heightInches })}
              containerStyle={styles.column}
            />
          )}
        </WrapRow>
        <FieldError message={getError("height")} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs }, column: { flex: 1 } });
