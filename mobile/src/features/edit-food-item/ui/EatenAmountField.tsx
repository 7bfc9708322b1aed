import type { ReactNode } from "react";

import { formatItemAmount, getShownNutrients, joinDetails } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatEnergy, type Units } from "@/shared/lib/units";
import { Text } from "@/shared/ui";

import { type FoodFormValues, validateFoodForm } from "../model/foodForm";
import { createManualFood, createManualItem } from "../model/manualFood";
import { QuantityField } from "./QuantityField";

interface EatenAmountFieldProps {
  values: FoodFormValues;
  error?: string;
  onChange: (amount: string, unit: FoodFormValues["eatenUnit"]) => void;
}

function formatEatenTotal(values: FoodFormValues, units: Units): string {
  const invalidFieldNames = Object.keys(validateFoodForm(values, units)?.fields ?? {});
  if (invalidFieldNames.some(fieldName => fieldName !== "name")) return t("food.unknownSymbol");
  const { foodUnit, energyUnit } = units;
  const item = createManualItem(createManualFood({ foodKey: "" }, values, energyUnit), values);
  return joinDetails([
    formatItemAmount(item, foodUnit),
    formatEnergy(getShownNutrients(item, energyUnit).kcal, energyUnit),
  ]);
}

/** The amount of a new food to log, in servings or in the unit of the serving size, and the resulting total. */
export function EatenAmountField({ values, error, onChange }: EatenAmountFieldProps): ReactNode {
  const units = useUnits();
  const { eatenAmount, eatenUnit, servingSize, sizeUnit } = values;
  const isCounted = eatenUnit === "serving";
  return (
    <>
      <QuantityField
        label={t("foodEditor.manual.amountEaten")}
        placeholder={isCounted ? "1" : servingSize}
        value={eatenAmount}
        error={error}
        onChangeText={text => onChange(text, eatenUnit)}
        unitOptions={[
          {
            label: t("foodEditor.manual.servings"),
            isSelected: isCounted,
            onPress: () => onChange(eatenAmount, "serving"),
          },
          {
            label: sizeUnit,
            accessibilityLabel: t("foodEditor.manual.eatenIn", { unit: sizeUnit }),
            isSelected: !isCounted,
            onPress: () => onChange(eatenAmount, "sizeUnit"),
          },
        ]}
      />
      <Text aria-live="polite" variant="detail" weight="semibold">
        {t("foodEditor.manual.total", { total: formatEatenTotal(values, units) })}
      </Text>
    </>
  );
}
