import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { parseFoodQuery } from "@steadyplate/food-catalog";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { type FoodItem, MAX_FOOD_NAME_LENGTH, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, EmptyState, IconButton, Notice, spacing, TextField } from "@/shared/ui";

import { createCandidate, type SearchableFood, searchLocalFoods } from "../../model/searchResults";
import { useOwnFoods } from "../../model/useOwnFoods";
import { useUserFoods } from "../../model/useUserFoods";
import { ManualFoodSheet } from "../ManualFoodSheet";
import { ServingSheet } from "../ServingSheet";
import { CandidateRow } from "./CandidateRow";
import { ResultSection } from "./ResultSection";

const SECTIONS = [
  { name: "alternatives", icon: "swap-horizontal" },
  { name: "yourFoods", icon: "time-outline" },
  { name: "everydayFoods", icon: "leaf-outline" },
] as const;
const INITIAL_ROW_COUNT = 8;
/** Leaves room for the best catalog match above the keyboard. */
const INITIAL_USER_MATCH_COUNT = 3;

interface FoodSearchProps {
  /** Ranks the user's foods. */
  slot: MealSlot;
  /** The item to replace, when swapping. */
  swappedItem?: FoodItem;
  /** Returns whether the item was stored. The query is then cleared. */
  onSelect: (item: FoodItem) => boolean;
  /** Shown at the top of the list. */
  listHeader?: ReactNode;
  /** Shown above the results while the query is empty. */
  shortcuts?: ReactNode;
  /** Shown below the list while the query is empty. */
  footer?: ReactNode;
}

/** The content of the sheet that adds and swaps foods. */
export function FoodSearch({ slot, swappedItem, onSelect, listHeader, shortcuts, footer }: FoodSearchProps): ReactNode {
  const { foodCatalog } = useServices();
  const { storePackagedFood } = useOwnFoods();
  const listRef = useRef<BottomSheetScrollViewMethods>(null);
  const [query, setQuery] = useState("");
  const [servingItem, setServingItem] = useState<FoodItem | null>(null);
  const [isManualOpen, setIsManualOpen] = useState(false);

  const { foodName } = parseFoodQuery(query);
  const request = { catalog: foodCatalog, query, swappedItem };
  const results = searchLocalFoods(request, useUserFoods(slot));
  const hasResults = SECTIONS.some(({ name }) => results[name].length > 0);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    if (nextQuery !== query) listRef.current?.scrollTo({ y: 0, animated: false });
  }

  function selectItem(item: FoodItem): boolean {
    const isStored = storePackagedFood(item) && onSelect(item);
    if (isStored && !swappedItem) changeQuery("");
    return isStored;
  }

  function renderFood(food: SearchableFood): ReactNode {
    const candidate = createCandidate(request, food);
    return (
      <CandidateRow
        key={food.foodKey}
        {...candidate}
        swappedItem={swappedItem}
        onSelect={() => selectItem(candidate.item)}
        onChooseAmount={() => setServingItem(candidate.item)}
      />
    );
  }

  return (
    <>
      <TextField
        label={t("food.search.field")}
        isLabelHidden
        icon="search"
        placeholder={swappedItem ? t("food.search.swapPlaceholder") : t("food.search.addPlaceholder")}
        autoFocus={!swappedItem}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_FOOD_NAME_LENGTH}
        value={query}
        onChangeText={changeQuery}
        trailing={
          query !== "" && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              label={t("food.search.clear")}
              onPress={() => changeQuery("")}
            />
          )
        }
        containerStyle={styles.field}
      />
      <BottomSheetScrollView ref={listRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {listHeader}
        {query === "" && shortcuts}
        {SECTIONS.map(({ name, icon }) => (
          <ResultSection
            key={name}
            label={t(`food.search.${name}`)}
            icon={icon}
            foods={results[name]}
            initialRowCount={name === "yourFoods" && foodName !== "" ? INITIAL_USER_MATCH_COUNT : INITIAL_ROW_COUNT}
            query={foodName}
            renderFood={renderFood}
          />
        ))}
        {foodName === "" && !hasResults && (
          <EmptyState
            icon="restaurant-outline"
            title={t("food.search.firstUseTitle")}
            message={t("food.search.firstUseMessage")}
          />
        )}
        {foodName !== "" && (
          <>
            {!hasResults && <Notice icon="search" message={t("food.search.noMatch", { query: foodName })} />}
            <Button
              variant="link"
              icon="create-outline"
              label={t("food.search.enterManually")}
              onPress={() => setIsManualOpen(true)}
            />
          </>
        )}
      </BottomSheetScrollView>
      {query === "" && footer}
      {servingItem && <ServingSheet item={servingItem} onAdd={selectItem} onClose={() => setServingItem(null)} />}
      {isManualOpen && (
        <ManualFoodSheet
          prefill={{ name: foodName, eatenGrams: swappedItem?.grams ?? undefined }}
          onAdd={selectItem}
          onClose={() => setIsManualOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
