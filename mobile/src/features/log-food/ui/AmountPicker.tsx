import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { findMillilitre, type Food, isMeasuringUnit, type Portion } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, Chip, spacing, TextField, WrapRow } from "@/shared/ui";

import { formatFoodAmount, joinDetails } from "../model/formatFood";
import { getDraftErrors, type ItemDraft, multiplyAmount, selectUnit, setQuantityText } from "../model/itemDraft";
import { NUMBER_INPUT_PROPS } from "./numberInputProps";

interface AmountPickerProps {
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
  onSubmit: () => void;
  autoFocus?: boolean;
}

function formatUnit(food: Food, unit: Portion | null): string {
  if (unit === null) return t("food.units.grams");
  return joinDetails([unit.label, !isMeasuringUnit(unit) && formatFoodAmount(food, unit.grams)]);
}

/** The serving picker: a quantity, its unit, and buttons that halve and double it. */
export function AmountPicker({ draft, onChange, onSubmit, autoFocus }: AmountPickerProps): ReactNode {
  const { item } = draft;
  const { grams, serving } = item;
  if (grams === null) return null;
  const error = getDraftErrors(draft).amount;
  const isBaseUnit = serving?.label === findMillilitre(item)?.label;
  const equivalent = error === null ? `= ${formatFoodAmount(item, grams)}` : undefined;
  return (
    <View style={styles.container}>
      <TextField
        {...NUMBER_INPUT_PROPS}
        label={t("food.editor.amount")}
        autoFocus={autoFocus}
        value={draft.quantityText}
        unit={isBaseUnit ? formatUnit(item, serving) : equivalent}
        error={error}
        onChangeText={text => onChange(setQuantityText(draft, text))}
        onSubmitEditing={onSubmit}
        style={styles.input}
        trailing={
          <View style={styles.multipliers}>
            <Button
              variant="link"
              label="½×"
              accessibilityLabel={t("food.editor.halve")}
              onPress={() => onChange(multiplyAmount(draft, 0.5))}
            />
            <Button
              variant="link"
              label="2×"
              accessibilityLabel={t("food.editor.double")}
              onPress={() => onChange(multiplyAmount(draft, 2))}
            />
          </View>
        }
      />
      <WrapRow role="radiogroup" aria-label={t("food.editor.unit")}>
        {draft.units.map(unit => (
          <Chip
            key={formatUnit(item, unit)}
            label={formatUnit(item, unit)}
            isSelected={unit?.label === serving?.label}
            onPress={() => onChange(selectUnit(draft, unit))}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: { fontSize: 20, fontWeight: "700" },
  multipliers: { flexDirection: "row", gap: spacing.sm, marginHorizontal: spacing.xs },
});
