import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type Food, type FoodItem, MAX_FOOD_NAME_LENGTH } from "@/entities/food";
import { ManualFoodSheet } from "@/features/edit-food-item";
import { Attribution, PackagedFoodResults } from "@/features/scan-barcode";
import { t } from "@/shared/i18n";
import { Button, SectionLabel, spacing, Text, WrapRow } from "@/shared/ui";

import type { FoodSearchState } from "../model/useFoodSearch";
import { ShortcutTile } from "./ShortcutTile";

interface OtherSourcesProps {
  search: FoodSearchState;
  isPackagedSearchOn: boolean;
  onSearchPackaged: () => void;
  onEstimate?: () => void;
  renderFood: (food: Food) => ReactNode;
  /** Returns whether the item was stored. */
  onAdd: (item: FoodItem) => boolean;
}

/** The ways to log a food that the offline results lack: an estimate, manual entry and packaged search. */
export function OtherSources({
  search,
  isPackagedSearchOn,
  onSearchPackaged,
  onEstimate,
  renderFood,
  onAdd,
}: OtherSourcesProps): ReactNode {
  const [isManualOpen, setIsManualOpen] = useState(false);
  const { eatenGrams, isMatched } = search;
  const name = search.foodName.slice(0, MAX_FOOD_NAME_LENGTH);
  return (
    <View style={styles.container}>
      {isMatched ? (
        <SectionLabel icon="help-circle-outline" label={t("foodSearch.otherSources")} />
      ) : (
        <Text role="heading" aria-live="polite" weight="semibold" style={styles.heading}>
          {t("foodSearch.noExactMatch")}
        </Text>
      )}
      <WrapRow>
        {onEstimate && <ShortcutTile icon="sparkles-outline" label={t("foodSearch.estimate")} onPress={onEstimate} />}
        <ShortcutTile
          icon="create-outline"
          label={t("food.actions.enterManually")}
          onPress={() => setIsManualOpen(true)}
        />
      </WrapRow>
      {isPackagedSearchOn ? (
        <>
          <SectionLabel icon="cube-outline" label={t("foodSearch.packagedFoods")} />
          <PackagedFoodResults query={name} renderFood={renderFood} eatenGrams={eatenGrams} onAdd={onAdd} />
        </>
      ) : (
        <View>
          <Button
            variant="secondary"
            icon="cube-outline"
            label={t("foodSearch.searchPackagedFoods")}
            onPress={onSearchPackaged}
          />
          <Attribution />
        </View>
      )}
      {isManualOpen && (
        <ManualFoodSheet prefill={{ name, eatenGrams }} onAdd={onAdd} onClose={() => setIsManualOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm }, heading: { marginTop: spacing.sm } });
