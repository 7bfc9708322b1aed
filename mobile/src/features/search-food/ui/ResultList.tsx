import type { ReactNode } from "react";

import { type FoodItem, listDraftItems } from "@/entities/food";
import { t } from "@/shared/i18n";
import { EmptyState, type IconName } from "@/shared/ui";

import type { LocalResults, SearchableFood } from "../model/searchResults";
import type { FoodSearchState } from "../model/useFoodSearch";
import type { FoodGroup } from "../model/useSavedMealSearch";
import { ResultSection } from "./ResultSection";
import { SavedMealRow } from "./SavedMealRow";
import { TypedMealCard } from "./TypedMealCard";

const SECTIONS: Record<keyof LocalResults, { icon: IconName; rowCount: number }> = {
  alternatives: { icon: "swap-horizontal", rowCount: 8 },
  bestMatch: { icon: "checkmark-circle-outline", rowCount: 1 },
  // Three matches leave room for the best catalog match above the keyboard.
  yourFoods: { icon: "time-outline", rowCount: 3 },
  everydayFoods: { icon: "leaf-outline", rowCount: 6 },
  // Three rows leave packaged search in view.
  genericFoods: { icon: "leaf-outline", rowCount: 3 },
  partialMatches: { icon: "search", rowCount: 6 },
};
const RECENT_FOOD_ROW_COUNT = 10;
const SAVED_MEAL_ROW_COUNT = 2;

interface ResultListProps {
  search: FoodSearchState;
  renderFood: (food: SearchableFood) => ReactNode;
  /** Shown below the full matches and above the partial ones. */
  otherSources: ReactNode;
  onAddItems: (items: FoodItem[]) => void;
  onOpenGroup: (group: FoodGroup) => void;
}

export function ResultList({ search, renderFood, otherSources, onAddItems, onOpenGroup }: ResultListProps): ReactNode {
  const { foodName, typedMeal, savedMeals, results, isMatched } = search;

  function renderSection(name: keyof LocalResults): ReactNode {
    return (
      <ResultSection
        label={t(`foodSearch.${name}`)}
        icon={SECTIONS[name].icon}
        results={results[name]}
        initialRowCount={name === "yourFoods" && foodName === "" ? RECENT_FOOD_ROW_COUNT : SECTIONS[name].rowCount}
        query={foodName}
        renderResult={renderFood}
      />
    );
  }

  function getGroupProps(group: FoodGroup): FoodGroup & { onAdd: () => void; onOpen: () => void } {
    return { ...group, onAdd: () => onAddItems(listDraftItems(group.meal)), onOpen: () => onOpenGroup(group) };
  }

  return (
    <>
      <ResultSection
        label={t("foodSearch.savedMeals")}
        icon="bookmark-outline"
        results={savedMeals}
        initialRowCount={SAVED_MEAL_ROW_COUNT}
        query={foodName}
        renderResult={group => <SavedMealRow key={group.savedMeal?.id} {...getGroupProps(group)} />}
      />
      {typedMeal && <TypedMealCard {...getGroupProps({ meal: typedMeal })} />}
      {renderSection("alternatives")}
      {renderSection("bestMatch")}
      {renderSection("yourFoods")}
      {renderSection("everydayFoods")}
      {renderSection("genericFoods")}
      {foodName !== "" && otherSources}
      {!(typedMeal && isMatched) && renderSection("partialMatches")}
      {foodName === "" && !isMatched && (
        <EmptyState
          icon="restaurant-outline"
          title={t("foodSearch.firstUseTitle")}
          message={t("foodSearch.firstUseMessage")}
        />
      )}
    </>
  );
}
