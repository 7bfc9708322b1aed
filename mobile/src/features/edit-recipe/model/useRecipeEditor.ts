import { useState } from "react";

import { createOwnFoodStore, createRecipeFoodKey, type Food, readRecipeInput, selectOwnFood } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useOwnFoods } from "@/features/edit-food-item";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showToast, showUndoToast, useRunSave } from "@/shared/ui";

import { convertDraftToFood, createRecipeDraft } from "./recipeDraft";
import { createRecipeDraftStore, type RecipeDraft, useRecipeDrafts } from "./recipeDraftStore";

/** An action that returns false has failed, and has shown the failure. */
interface RecipeEditor {
  draft: RecipeDraft;
  /** Null for a new recipe. */
  savedRecipe: Food | null;
  draftStatus: "unchanged" | "stored" | "writeFailed";
  updateDraft(draft: RecipeDraft): void;
  saveRecipe(): boolean;
  deleteRecipe(): boolean;
  discardDraft(): boolean;
}

/** Stores the draft at each change. Without `foodKey`, it resumes an unfinished new recipe or starts one. */
export function useRecipeEditor(foodKey: string | undefined): RecipeEditor {
  const { crashReporter, idGenerator } = useServices();
  const { getStore, runTransaction } = useAccountStores();
  const { foodUnit } = useUnits();
  const runSave = useRunSave();
  const { removeOwnFood } = useOwnFoods();
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  const drafts = getStore(createRecipeDraftStore).getState();
  const storedDraft = useRecipeDrafts().find(candidate =>
    foodKey === undefined ? selectOwnFood(ownFoods, candidate.foodKey) === null : candidate.foodKey === foodKey,
  );

  const [savedRecipe] = useState(() => {
    const food = foodKey === undefined ? null : selectOwnFood(ownFoods, foodKey);
    return food?.recipe ? food : null;
  });
  const [draftStatus, setDraftStatus] = useState<RecipeEditor["draftStatus"]>(storedDraft ? "stored" : "unchanged");
  const [draft, setDraft] = useState(() => {
    if (storedDraft) return storedDraft;
    return savedRecipe
      ? createRecipeDraft(savedRecipe.foodKey, foodUnit, readRecipeInput(savedRecipe))
      : createRecipeDraft(createRecipeFoodKey(idGenerator.createId()), foodUnit);
  });

  function updateDraft(nextDraft: RecipeDraft): void {
    setDraft(nextDraft);
    try {
      drafts.saveItems([nextDraft]);
      setDraftStatus("stored");
    } catch (error) {
      if (draftStatus !== "writeFailed") crashReporter.reportError(error);
      setDraftStatus("writeFailed");
    }
  }

  function saveRecipe(): boolean {
    const recipe = convertDraftToFood(draft);
    const isSaved = runSave(() =>
      runTransaction(() => {
        ownFoods.saveItems([recipe]);
        drafts.deleteItems([draft]);
      }),
    );
    if (isSaved) showToast({ message: t("foodEditor.ownFoodSaved", { name: recipe.name }) });
    return isSaved;
  }

  function discardDraft(): boolean {
    const isDeleted = runSave(() => drafts.deleteItems([draft]));
    if (isDeleted) showUndoToast(t("recipes.draftDiscarded"), () => runSave(() => drafts.saveItems([draft])));
    return isDeleted;
  }

  const deleteRecipe = (): boolean => savedRecipe !== null && removeOwnFood(savedRecipe);

  return { draft, savedRecipe, draftStatus, updateDraft, saveRecipe, deleteRecipe, discardDraft };
}
