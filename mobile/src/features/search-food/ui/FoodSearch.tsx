import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { FoodItem } from "@/entities/food";
import { type FoodPicker, ServingSheet } from "@/features/edit-food-item";
import { useStorePackagedFood } from "@/features/scan-barcode";
import { t } from "@/shared/i18n";
import { DoubleTapGuard, SectionLabel, spacing, useDoubleTapFilter } from "@/shared/ui";

import type { FoodCandidate } from "../model/createCandidate";
import type { SearchableFood } from "../model/searchResults";
import { useFoodSearch } from "../model/useFoodSearch";
import type { FoodGroup } from "../model/useSavedMealSearch";
import { CandidateRow } from "./CandidateRow";
import { FoodGroupSheet } from "./FoodGroupSheet";
import { OtherSources } from "./OtherSources";
import { ResultList } from "./ResultList";
import { SearchField } from "./SearchField";

interface FoodSearchProps extends FoodPicker {
  initialQuery?: string;
  /** The item to replace, when swapping. */
  swappedItem?: FoodItem;
  /** Reads amounts as weighed before cooking. */
  isIngredient?: boolean;
  /** Unless it is true, `onSelect` always gets one item. */
  allowsGroups?: boolean;
  /** Returns whether the items were stored. The query is then cleared. */
  onSelect: (items: FoodItem[]) => boolean;
  /** Takes the query to the meal estimator. */
  onEstimate?: (description: string) => void;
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
  isIngredient,
  allowsGroups = false,
  PickerSheet,
  onSelect,
  onEstimate,
  listHeader,
  shortcuts,
  footer,
}: FoodSearchProps): ReactNode {
  const storePackagedFood = useStorePackagedFood();
  const runSingleTap = useDoubleTapFilter();
  const listRef = useRef<BottomSheetScrollViewMethods>(null);
  const [query, setQuery] = useState(initialQuery);
  const [submittedName, setSubmittedName] = useState<string | null>(null);
  const [servingItem, setServingItem] = useState<FoodItem | null>(null);
  const [scannedItem, setScannedItem] = useState<FoodItem | null>(null);
  const [openGroup, setOpenGroup] = useState<FoodGroup | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const search = useFoodSearch(query, { slot, swappedItem, isIngredient, allowsGroups });

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setScannedItem(null);
    if (nextQuery !== query) listRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** Other rows then appear under the finger, so each reset mounts a new `DoubleTapGuard`. */
  function resetQuery(): void {
    changeQuery("");
    setSubmittedName(null);
    setResetCount(resetCount + 1);
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    setSubmittedName(search.foodName);
  }

  function selectItems(items: FoodItem[]): boolean {
    const isStored = items.every(storePackagedFood) && onSelect(items);
    if (isStored && !swappedItem && query !== "") resetQuery();
    return isStored;
  }

  function selectItem(item: FoodItem): boolean {
    return selectItems([item]);
  }

  function selectRow(items: FoodItem[]): void {
    runSingleTap([query, ...items.map(item => item.foodKey)].join(), () => selectItems(items));
  }

  function estimateQuery(): void {
    onEstimate?.(query);
    resetQuery();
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
        onSelect={() => selectRow([candidate.item])}
        onChooseAmount={() => setServingItem(candidate.item)}
      />
    );
  }

  function renderFood(food: SearchableFood): ReactNode {
    return food.foodKey !== scannedItem?.foodKey && renderCandidate(search.getCandidate(food));
  }

  const otherSources = (
    <OtherSources
      search={search}
      isPackagedSearchOn={submittedName === search.foodName}
      onSearchPackaged={submitQuery}
      onEstimate={onEstimate && estimateQuery}
      renderFood={renderFood}
      onAdd={selectItem}
    />
  );

  return (
    <>
      <SearchField
        query={query}
        error={search.amountError}
        swappedItem={swappedItem}
        allowsGroups={allowsGroups}
        onChange={changeQuery}
        // A typed meal is never sent to Open Food Facts.
        onSubmit={search.typedMeal && search.isMatched ? undefined : submitQuery}
        onScan={swappedItem ? showScannedItem : selectItem}
      />
      <View style={styles.body}>
        <BottomSheetScrollView ref={listRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
          {listHeader}
          {query === "" && shortcuts}
          {scannedItem && (
            <View>
              <SectionLabel icon="barcode-outline" label={t("foodSearch.swap.scanned")} />
              {renderCandidate({ item: scannedItem, useCount: 0 })}
            </View>
          )}
          {!search.amountError && (
            <ResultList
              search={search}
              renderFood={renderFood}
              otherSources={otherSources}
              onAddItems={selectRow}
              onOpenGroup={setOpenGroup}
            />
          )}
        </BottomSheetScrollView>
        {query === "" && footer}
        {resetCount > 0 && <DoubleTapGuard key={resetCount} />}
      </View>
      {servingItem && (
        <ServingSheet
          item={servingItem}
          slot={slot}
          PickerSheet={PickerSheet}
          onAdd={selectItem}
          onClose={() => setServingItem(null)}
        />
      )}
      {openGroup && (
        <FoodGroupSheet
          group={openGroup}
          slot={slot}
          PickerSheet={PickerSheet}
          onAdd={selectItems}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
