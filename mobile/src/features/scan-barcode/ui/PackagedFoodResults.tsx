import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { createOwnFoodStore, type Food, type FoodItem } from "@/entities/food";
import { ManualFoodSheet } from "@/features/edit-food-item";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button, Notice } from "@/shared/ui";

import { getFailureKind, useProductSearch } from "../api/productQueries";
import { type ProductPrefill, splitSearchResults } from "../model/packagedFood";
import { Attribution } from "./Attribution";
import { FAILURE_ICONS } from "./failureIcons";
import { IncompleteProductRow } from "./IncompleteProductRow";

interface PackagedFoodResultsProps {
  query: string;
  /** Prefills the form of an incomplete product. */
  eatenGrams?: number;
  renderFood: (food: Food) => ReactNode;
  /** Returns whether the item was stored. */
  onAdd: (item: FoodItem) => boolean;
}

/** Sends `query` to Open Food Facts, whose rate limit rules out searching on each keystroke: mount it on submit. */
export function PackagedFoodResults({ query, eatenGrams, renderFood, onAdd }: PackagedFoodResultsProps): ReactNode {
  const { data: products = [], error, isFetching, refetch } = useProductSearch(query);
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  const [selectedPrefill, setSelectedPrefill] = useState<ProductPrefill | null>(null);

  if (isFetching) return <Button variant="secondary" isLoading label={t("barcode.search.loading")} onPress={refetch} />;
  if (error) {
    const failureKind = getFailureKind(error);
    return (
      <Notice
        icon={FAILURE_ICONS[failureKind]}
        message={t(`barcode.failure.${failureKind}.searchMessage`)}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }
  if (products.length === 0) return <Notice icon="search" message={t("barcode.search.noMatch", { query })} />;

  const { foods, prefills } = splitSearchResults(products, ownFoods);
  return (
    <View>
      {foods.map(renderFood)}
      {prefills.map(prefill => (
        <IncompleteProductRow key={prefill.barcode} prefill={prefill} onPress={() => setSelectedPrefill(prefill)} />
      ))}
      <Attribution />
      {selectedPrefill && (
        <ManualFoodSheet
          prefill={{ ...selectedPrefill, eatenGrams }}
          message={t("barcode.manual.incomplete")}
          onAdd={onAdd}
          onClose={() => setSelectedPrefill(null)}
        />
      )}
    </View>
  );
}
