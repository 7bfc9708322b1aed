import { NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatFoodAmount, getKnownGrams, isMeasuringUnit } from "@/entities/food";
import { t } from "@/shared/i18n";
import { IconButton, spacing, Text } from "@/shared/ui";

import { getDraftErrors, getNutrientText, type ItemDraft, setNutrientText } from "../model/itemDraft";
import { AmountPicker, type AmountPickerProps } from "./AmountPicker";
import { ItemTotals } from "./ItemTotals";
import { NutrientField } from "./NutrientField";
import { NutrientFieldGroup } from "./NutrientFieldGroup";

/** Returns the weight of counted servings, which the amount field does not show. */
function formatTotalWeight({ item, preferredUnits }: ItemDraft): string | undefined {
  const grams = getKnownGrams(item);
  if (grams === null || item.serving === null || isMeasuringUnit(item.serving)) return undefined;
  return formatFoodAmount(item, grams, preferredUnits.foodUnit);
}

/** An item's totals and amount. The fields that overwrite its numbers are collapsed, unless it has no amount to edit. */
export function ItemFields(props: AmountPickerProps): ReactNode {
  const { draft, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(draft.item.grams === null);
  const [hadRecipe] = useState(draft.item.recipe !== undefined);
  const errors = getDraftErrors(draft);
  const nutrientError = NUTRIENT_KEYS.map(key => errors[key]).find(Boolean);
  return (
    <>
      <ItemTotals
        items={[draft.item]}
        amount={formatTotalWeight(draft)}
        trailing={
          <View style={styles.editButton}>
            <IconButton
              icon="create-outline"
              color={isExpanded ? "accentText" : "secondaryText"}
              label={t("foodEditor.changeNumbers")}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        }
      />
      <AmountPicker {...props} />
      {(isExpanded || nutrientError !== undefined) && (
        <>
          {hadRecipe && (
            <Text variant="detail" color="secondaryText">
              {t("foodEditor.numbersReplaceIngredients")}
            </Text>
          )}
          <NutrientFieldGroup
            error={nutrientError}
            renderField={key => (
              <NutrientField
                key={key}
                nutrientKey={key}
                text={getNutrientText(draft, key)}
                hasError={errors[key] !== null}
                onChangeText={text => onChange(setNutrientText(draft, key, text))}
              />
            )}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ editButton: { marginRight: -spacing.md } });
