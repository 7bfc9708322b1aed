import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { NUMBER_INPUT_PROPS } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { Text, TextField, WrapRow } from "@/shared/ui";

import type { RecipeDraft } from "../model/recipeDraftStore";

const MIN_FIELD_WIDTH = 120;

interface YieldFieldsProps {
  draft: RecipeDraft;
  portionsError?: string | null;
  cookedWeightError?: string | null;
  onChange: (draft: RecipeDraft) => void;
}

export function YieldFields({ draft, portionsError, cookedWeightError, onChange }: YieldFieldsProps): ReactNode {
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <>
      <WrapRow>
        <TextField
          {...NUMBER_INPUT_PROPS}
          label={t("recipes.portions")}
          value={draft.portionText}
          error={portionsError}
          onChangeText={portionText => onChange({ ...draft, portionText })}
          containerStyle={fieldStyle}
        />
        <TextField
          {...NUMBER_INPUT_PROPS}
          label={t("recipes.cookedWeight")}
          unit={draft.weightUnit}
          value={draft.cookedWeightText}
          error={cookedWeightError}
          onChangeText={cookedWeightText => onChange({ ...draft, cookedWeightText })}
          containerStyle={fieldStyle}
        />
      </WrapRow>
      <Text variant="detail" color="secondaryText">
        {t("recipes.yieldHint")}
      </Text>
    </>
  );
}
