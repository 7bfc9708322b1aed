import { type NutrientKey, NUTRIENTS } from "@steadyplate/contracts/nutrients";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { getNutrientName } from "@/entities/food";
import { MACRO_COLORS } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import type { EnergyUnit } from "@/shared/lib/units";
import { WrapRow } from "@/shared/ui";

import { convertSaltToSodiumText, convertSodiumToSaltText } from "../model/nutrientFields";
import { NutrientTile } from "./NutrientTile";

interface NutrientFieldProps {
  nutrientKey: NutrientKey;
  text: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

function getShortLabel(key: NutrientKey, energyUnit: EnergyUnit): string {
  if (key === "kcal" && energyUnit === "kJ") return energyUnit;
  return key === "saturatedFatG" ? t("foodEditor.saturatedFatShort") : t(`food.nutrients.${key}`);
}

/** Edits the sodium `text` as grams of salt, which British and European labels state instead. */
function SaltTile({ text, hasError, onChangeText }: Omit<NutrientFieldProps, "nutrientKey">): ReactNode {
  const [saltText, setSaltText] = useState("");
  return (
    <NutrientTile
      label={t("food.salt")}
      unit={t("food.units.grams")}
      text={convertSaltToSodiumText(saltText) === text ? saltText : convertSodiumToSaltText(text)}
      hasError={hasError}
      onChangeText={typedText => {
        setSaltText(typedText);
        onChangeText(convertSaltToSodiumText(typedText));
      }}
    />
  );
}

export function NutrientField({ nutrientKey, ...inputProps }: NutrientFieldProps): ReactNode {
  const { energyUnit } = useUnits();
  const tile = (
    <NutrientTile
      {...inputProps}
      label={getShortLabel(nutrientKey, energyUnit)}
      accessibilityLabel={getNutrientName(nutrientKey, energyUnit)}
      unit={nutrientKey === "kcal" ? undefined : NUTRIENTS[nutrientKey].unit}
      dotColor={MACRO_COLORS[nutrientKey]}
    />
  );
  if (nutrientKey !== "sodiumMg") return tile;
  return (
    <WrapRow style={styles.fullLine}>
      <SaltTile {...inputProps} />
      {tile}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ fullLine: { flexBasis: "100%" } });
