import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { parseFoodQuery } from "@steadyplate/food-catalog";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { type FoodItem, MAX_FOOD_NAME_LENGTH, type MealSlot } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, EmptyState, IconButton, Notice, SectionLabel, spacing, TextField } from "@/shared/ui";

import type { FoodCandidate, SearchableFood } from "../../model/searchResults";
import { useFoodSearch } from "../../model/useFoodSearch";
import { useStorePackagedFood } from "../../packaged/api/useStorePackagedFood";
import { PackagedFoodResults } from "../../packaged/ui/PackagedFoodResults";
import { ScanBarcodeButton } from "../../packaged/ui/ScanBarcodeButton";
import { ManualFoodSheet } from "../ManualFoodSheet";
import { ServingSheet } from "../ServingSheet";
import { CandidateRow } from "./CandidateRow";
import { ResultSection } from "./ResultSection";

const SECTIONS = [
  { name: "alternatives", icon: "swap-horizontal", rowCount: 8 },
  // Three matches leave room for the best catalog match above the keyboard.
  { name: "yourFoods", icon: "time-outline", rowCount: 3 },
  { name: "everydayFoods", icon: "leaf-outline", rowCount: 6 },
] as const;
const RECENT_FOOD_ROW_COUNT = 10;

interface FoodSearchProps {
  /** Ranks the user's foods. */
  slot: MealSlot;
  initialQuery?: string;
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
export function FoodSearch({
  slot,
  initialQuery = "",
  swappedItem,
  onSelect,
  listHeader,
  shortcuts,
  footer,
}: FoodSearchProps): ReactNode {
  const storePackagedFood = useStorePackagedFood();
  const listRef = useRef<BottomSheetScrollViewMethods>(null);
  const [query, setQuery] = useState(initialQuery);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [servingItem, setServingItem] = useState<FoodItem | null>(null);
  const [scannedItem, setScannedItem] = useState<FoodItem | null>(null);
  const [isManualOpen, setIsManualOpen] = useState(false);
  const { foodName, eatenGrams, results, hasResults, amountError, getCandidate } = useFoodSearch(
    query,
    slot,
    swappedItem,
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setScannedItem(null);
    if (parseFoodQuery(nextQuery).foodName !== foodName) setIsSubmitted(false);
    if (nextQuery !== query) listRef.current?.scrollTo({ y: 0, animated: false });
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
  }

  function selectItem(item: FoodItem): boolean {
    const isStored = storePackagedFood(item) && onSelect(item);
    if (isStored && !swappedItem) changeQuery("");
    return isStored;
  }

  // A swap closes this sheet, and a sheet that closes while the scanner covers it can stay on screen.
  function showScannedItem(item: FoodItem): boolean {
    setScannedItem(item);
    listRef.current?.scrollTo({ y: 0, animated: false });
    return true;
  }

  function renderCandidate(candidate: FoodCandidate | null): ReactNode {
    if (candidate === null) return null;
    return (
      <CandidateRow
        key={candidate.item.foodKey}
        {...candidate}
        swappedItem={swappedItem}
        onSelect={() => selectItem(candidate.item)}
        onChooseAmount={() => setServingItem(candidate.item)}
      />
    );
  }

  function renderFood(food: SearchableFood): ReactNode {
    return food.foodKey !== scannedItem?.foodKey && renderCandidate(getCandidate(food));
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
        error={amountError}
        onChangeText={changeQuery}
        onSubmitEditing={submitQuery}
        trailing={
          query === "" ? (
            <ScanBarcodeButton swappedItem={swappedItem} onAdd={swappedItem ? showScannedItem : selectItem} />
          ) : (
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
        {scannedItem && (
          <View>
            <SectionLabel icon="barcode-outline" label={t("food.swap.scanned")} />
            {renderCandidate({ item: scannedItem, useCount: 0 })}
          </View>
        )}
        {SECTIONS.map(({ name, icon, rowCount }) => (
          <ResultSection
            key={name}
            label={t(`food.search.${name}`)}
            icon={icon}
            foods={amountError ? [] : results[name]}
            initialRowCount={name === "yourFoods" && foodName === "" ? RECENT_FOOD_ROW_COUNT : rowCount}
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
        {foodName !== "" && !amountError && (
          <>
            {!hasResults && <Notice icon="search" message={t("food.search.noMatch", { query: foodName })} />}
            <SectionLabel icon="cube-outline" label={t("food.search.packagedFoods")} />
            {isSubmitted ? (
              <PackagedFoodResults
                query={foodName}
                renderFood={renderFood}
                eatenGrams={eatenGrams}
                onAdd={selectItem}
              />
            ) : (
              <Button variant="secondary" label={t("food.search.searchPackagedFoods")} onPress={submitQuery} />
            )}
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
          prefill={{ name: foodName, eatenGrams }}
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
