import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { convertIngredientToItem, convertItemToIngredient, type FoodItem, useCurrentMealSlot } from "@/entities/food";
import { IngredientList } from "@/features/edit-food-item";
import { AddFoodSheet, FoodPickerSheet } from "@/features/search-food";
import { t } from "@/shared/i18n";
import { Card, SectionLabel, showUndoToast, spacing } from "@/shared/ui";

import type { RecipeDraft } from "../model/recipeDraftStore";
import { UnmatchedLines } from "./UnmatchedLines";

export function RecipeIngredients({
  draft,
  onChange,
}: {
  draft: RecipeDraft;
  onChange: (draft: RecipeDraft) => void;
}): ReactNode {
  const slot = useCurrentMealSlot();
  /** `line` is the unmatched line to find, and `startCount` the number of ingredients when the search opened. */
  const [search, setSearch] = useState<{ line?: string; startCount: number } | null>(null);
  const { ingredients, unmatchedLines } = draft;
  const latestDraftRef = useRef(draft);
  useEffect(() => {
    latestDraftRef.current = draft;
  });

  function addItems(items: FoodItem[]): boolean {
    onChange({
      ...draft,
      ingredients: [...ingredients, ...items.map(convertItemToIngredient)],
      unmatchedLines: unmatchedLines.filter(line => line !== search?.line),
    });
    return true;
  }

  function undoAddition(itemCount: number): boolean {
    const remainingIngredients = ingredients.slice(0, -itemCount);
    const restoredLines = search?.line && remainingIngredients.length === search.startCount ? [search.line] : [];
    onChange({ ...draft, ingredients: remainingIngredients, unmatchedLines: [...restoredLines, ...unmatchedLines] });
    return true;
  }

  function removeIngredient(removedIndex: number): void {
    const ingredient = ingredients[removedIndex];
    if (ingredient === undefined) return;
    onChange({ ...draft, ingredients: ingredients.filter((_, index) => index !== removedIndex) });
    showUndoToast(t("recipes.ingredientRemoved", { name: ingredient.name }), () => {
      const restoredIngredients = [...latestDraftRef.current.ingredients];
      restoredIngredients.splice(removedIndex, 0, ingredient);
      onChange({ ...latestDraftRef.current, ingredients: restoredIngredients });
    });
  }

  const openSearch = (line?: string): void => setSearch({ line, startCount: ingredients.length });

  return (
    <>
      <UnmatchedLines
        lines={unmatchedLines}
        onSearch={openSearch}
        onDismiss={dismissedLine =>
          onChange({ ...draft, unmatchedLines: unmatchedLines.filter(line => line !== dismissedLine) })
        }
      />
      <SectionLabel label={t("recipes.ingredients")} />
      <Card style={styles.card}>
        <IngredientList
          ingredients={ingredients}
          PickerSheet={FoodPickerSheet}
          slot={slot}
          onChange={nextIngredients => onChange({ ...draft, ingredients: nextIngredients })}
          onAdd={openSearch}
          onRemove={removeIngredient}
        />
      </Card>
      {search && (
        <AddFoodSheet
          destinationKey="recipe"
          title={t("recipes.addIngredients")}
          slot={slot}
          initialQuery={search.line}
          isIngredient
          mealItems={ingredients.map(convertIngredientToItem)}
          onAdd={addItems}
          onUndoAdd={undoAddition}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs, paddingRight: spacing.xs } });
