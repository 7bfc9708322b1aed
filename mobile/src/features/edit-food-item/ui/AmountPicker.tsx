import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatFoodAmount, isMeasuringUnit, joinDetails, type Portion } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, MIN_TOUCH_SIZE, WrapRow } from "@/shared/ui";

import { getDraftErrors, type ItemDraft, multiplyAmount, selectUnit, setQuantityText } from "../model/itemDraft";
import { QuantityField } from "./QuantityField";

const MULTIPLIERS = [
  { name: "halve", symbol: "½×", factor: 0.5 },
  { name: "double", symbol: "2×", factor: 2 },
] as const;

export interface AmountPickerProps {
  draft: ItemDraft;
  label?: string;
  onChange: (draft: ItemDraft) => void;
  onSubmit?: () => void;
  onSwap?: () => void;
  autoFocus?: boolean;
}

function formatUnit({ item, preferredUnits }: ItemDraft, unit: Portion | null): string {
  if (unit === null) return t("food.units.grams");
  const hasWeight = !isMeasuringUnit(unit) && !item.isWeightUnknown;
  return joinDetails([unit.label, hasWeight && formatFoodAmount(item, unit.grams, preferredUnits.foodUnit)]);
}

/** A quantity and its unit. With `onSwap`, also the buttons that swap, halve and double the item. */
export function AmountPicker({
  draft,
  label = t("foodEditor.amount"),
  onChange,
  onSubmit,
  onSwap,
  autoFocus,
}: AmountPickerProps): ReactNode {
  const { grams, serving } = draft.item;
  const error = getDraftErrors(draft).amount;
  return (
    <>
      {grams !== null && (
        <QuantityField
          label={label}
          isLabelHidden
          autoFocus={autoFocus}
          value={draft.quantityText}
          error={error}
          onChangeText={text => onChange(setQuantityText(draft, text))}
          onSubmitEditing={onSubmit}
          unitOptions={draft.units.map(unit => ({
            label: formatUnit(draft, unit),
            isSelected: unit?.label === serving?.label,
            onPress: () => onChange(selectUnit(draft, unit)),
          }))}
        />
      )}
      {onSwap && (
        <WrapRow>
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t("foodEditor.swap")}
            isDisabled={error !== null}
            onPress={onSwap}
            style={[styles.button, styles.swapButton]}
          />
          {grams !== null && (
            <WrapRow>
              {MULTIPLIERS.map(({ name, symbol, factor }) => (
                <Button
                  key={name}
                  variant="secondary"
                  label={symbol}
                  accessibilityLabel={t(`foodEditor.${name}`)}
                  onPress={() => onChange(multiplyAmount(draft, factor))}
                  style={styles.button}
                />
              ))}
            </WrapRow>
          )}
        </WrapRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE }, swapButton: { flexGrow: 1 } });
