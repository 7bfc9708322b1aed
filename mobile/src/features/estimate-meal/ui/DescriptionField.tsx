import { MAX_DESCRIPTION_LENGTH } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { spacing, Text, TextField } from "@/shared/ui";

import type { MealScan } from "../model/useMealScan";

const MIN_LENGTH_WITH_COUNTER = 0.9 * MAX_DESCRIPTION_LENGTH;

export function DescriptionField({ scan }: { scan: MealScan }): ReactNode {
  const { length } = scan.description;
  return (
    <>
      <TextField
        multiline
        label={t("meal.description.label")}
        placeholder={t("meal.description.placeholder")}
        autoFocus={scan.failure === null}
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={scan.description}
        onChangeText={scan.setDescription}
        style={styles.input}
      />
      <Text variant="detail" color="secondaryText">
        {length < MIN_LENGTH_WITH_COUNTER
          ? t("meal.description.hint")
          : t("meal.description.length", { length: formatNumber(length), limit: formatNumber(MAX_DESCRIPTION_LENGTH) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 120, paddingTop: spacing.md, verticalAlign: "top" } });
