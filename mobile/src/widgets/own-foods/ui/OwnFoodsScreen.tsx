import { FlashList } from "@shopify/flash-list";
import { searchOwnFoods } from "@steadyplate/food-catalog";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { createDefaultItem, type Food, MAX_FOOD_NAME_LENGTH, type SavedMeal } from "@/entities/food";
import {
  FoodDetailsSheet,
  ManualFoodSheet,
  OwnFoodSheet,
  useOwnFoods,
  useSavedMealActions,
} from "@/features/edit-food-item";
import { useFoodAccess } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader, SegmentedPicker, spacing, TextField, WrapRow } from "@/shared/ui";

import { type OwnFoodRow, useOwnFoodRows } from "../model/ownFoodRows";
import { OwnFoodListItem } from "./OwnFoodListItem";
import { RecipeDraftRows } from "./RecipeDraftRows";
import { SavedMealSheet } from "./SavedMealSheet";

const FILTERS = ["all", "food", "recipe", "meal"] as const;

type SheetRequest = { name: "newFood" } | { name: "food" | "details"; food: Food } | { name: "meal"; meal: SavedMeal };

export function OwnFoodsScreen(): ReactNode {
  const { isReadOnly, runWhenEditable } = useFoodAccess();
  const { removeOwnFood } = useOwnFoods();
  const { removeMeal } = useSavedMealActions();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const rows = searchOwnFoods(useOwnFoodRows(), query).filter(row => filter === "all" || row.kind === filter);
  const emptyStateName = query.trim() === "" ? filter : "noMatch";
  const closeSheet = (): void => setSheet(null);

  function openRow(row: OwnFoodRow): void {
    if (row.kind === "meal") runWhenEditable(() => setSheet({ name: "meal", meal: row.meal }));
    else if (isReadOnly) setSheet({ name: "details", food: row.food });
    else if (row.kind === "recipe") router.navigate({ pathname: "/recipe", params: { foodKey: row.key } });
    else setSheet({ name: "food", food: row.food });
  }

  const footer = (
    <WrapRow>
      <Button
        variant="secondary"
        label={t("foodEditor.manual.title")}
        onPress={() => runWhenEditable(() => setSheet({ name: "newFood" }))}
        style={styles.button}
      />
      <Button
        label={t("recipes.newRecipe")}
        onPress={() => runWhenEditable(() => router.navigate("/recipe"))}
        style={styles.button}
      />
    </WrapRow>
  );

  return (
    <>
      <Screen isScrollable={false} header={<ScreenHeader title={t("ownFoods.title")} />} footer={footer}>
        <View style={styles.controls}>
          <TextField
            label={t("ownFoods.search")}
            isLabelHidden
            icon="search"
            placeholder={t("ownFoods.search")}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            maxLength={MAX_FOOD_NAME_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
          <SegmentedPicker
            options={FILTERS.map(value => ({ value, label: t(`ownFoods.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <FlashList
          data={rows}
          keyExtractor={row => row.key}
          renderItem={({ item: row, index }) => (
            <OwnFoodListItem
              row={row}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              onPress={() => openRow(row)}
              onDelete={() => (row.kind === "meal" ? removeMeal(row.meal) : removeOwnFood(row.food))}
            />
          )}
          ListHeaderComponent={query === "" ? RecipeDraftRows : null}
          ListEmptyComponent={
            <EmptyState
              icon="restaurant-outline"
              title={t(`ownFoods.empty.${emptyStateName}.title`)}
              message={t(`ownFoods.empty.${emptyStateName}.message`)}
            />
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // With the default, a restored first row is inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </Screen>
      {sheet?.name === "newFood" && <ManualFoodSheet onClose={closeSheet} />}
      {sheet?.name === "food" && <OwnFoodSheet food={sheet.food} onRemoved={closeSheet} onClose={closeSheet} />}
      {sheet?.name === "details" && <FoodDetailsSheet item={createDefaultItem(sheet.food)} onClose={closeSheet} />}
      {sheet?.name === "meal" && <SavedMealSheet meal={sheet.meal} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
