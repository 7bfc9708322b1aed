import { type ReactNode, useState } from "react";

import { useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";
import { NameField } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import {
  Button,
  FieldError,
  Screen,
  ScreenHeader,
  Text,
  TransitionTapGuard,
  useSheetSubmit,
  useUnsavedChangesGuard,
} from "@/shared/ui";

import { getRecipeErrors } from "../model/recipeDraft";
import { useRecipeEditor } from "../model/useRecipeEditor";
import { IngredientListField } from "./IngredientListField";
import { RecipeIngredients } from "./RecipeIngredients";
import { RecipeTotals } from "./RecipeTotals";
import { YieldFields } from "./YieldFields";

/** Creates an own recipe, or edits the one with `foodKey`. */
export function RecipeScreen({ foodKey }: { foodKey?: string }): ReactNode {
  const { draft, savedRecipe, draftStatus, updateDraft, saveRecipe, deleteRecipe, discardDraft } =
    useRecipeEditor(foodKey);
  const isSubscriber = useIsSubscriber();
  const runWhenUnlocked = useRunWhenUnlocked();
  const leaveScreen = useUnsavedChangesGuard(draftStatus === "writeFailed");
  const runAndLeave = useSheetSubmit((runAction: () => boolean) => runAction(), leaveScreen);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = getRecipeErrors(draft);
  const shownErrors = wasSubmitted ? errors : undefined;
  const firstError = Object.values(errors).find(Boolean);

  function submitDraft(): void {
    setWasSubmitted(true);
    if (firstError) return;
    if (isSubscriber) runAndLeave(saveRecipe);
    else runWhenUnlocked("foodLog", () => undefined);
  }

  const footer = (
    <>
      <FieldError
        message={shownErrors?.ingredients ?? (wasSubmitted && firstError ? t("recipes.errors.checkFields") : null)}
      />
      <RecipeTotals draft={draft} hasValidYield={!errors.portions && !errors.cookedWeight}>
        <Button label={t("foodEditor.saveRecipe")} onPress={submitDraft} />
      </RecipeTotals>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={savedRecipe ? t("recipes.editTitle") : t("recipes.newRecipe")} />}
      footer={footer}
    >
      <NameField
        placeholder={t("recipes.namePlaceholder")}
        value={draft.name}
        error={shownErrors?.name}
        onChangeText={name => updateDraft({ ...draft, name })}
      />
      <YieldFields
        draft={draft}
        portionsError={shownErrors?.portions}
        cookedWeightError={shownErrors?.cookedWeight}
        onChange={updateDraft}
      />
      <RecipeIngredients draft={draft} onChange={updateDraft} />
      <IngredientListField draft={draft} onChange={updateDraft} />
      <Text variant="detail" color="secondaryText">
        {savedRecipe ? t("recipes.editNote") : t("recipes.draftNote")}
      </Text>
      {draftStatus !== "unchanged" && (
        <Button
          variant="destructive"
          label={savedRecipe ? t("recipes.discardChanges") : t("recipes.discardDraft")}
          onPress={() => runAndLeave(discardDraft)}
        />
      )}
      {draftStatus === "unchanged" && savedRecipe && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("recipes.delete")}
          onPress={() => runAndLeave(deleteRecipe)}
        />
      )}
      <TransitionTapGuard contentKey={`${draft.unmatchedLines.length}/${draft.ingredients.length}`} />
    </Screen>
  );
}
