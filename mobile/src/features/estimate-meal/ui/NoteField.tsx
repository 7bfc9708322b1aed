import { MAX_NOTE_LENGTH } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { TextField } from "@/shared/ui";

import type { MealScan } from "../model/useMealScan";

export function NoteField({ scan, isLabelHidden }: { scan: MealScan; isLabelHidden?: boolean }): ReactNode {
  return (
    <TextField
      label={t("meal.note.label")}
      isLabelHidden={isLabelHidden}
      icon="chatbubble-outline"
      placeholder={t("meal.note.placeholder")}
      returnKeyType="done"
      maxLength={MAX_NOTE_LENGTH}
      readOnly={scan.isPreparingPhoto}
      value={scan.note}
      onChangeText={scan.setNote}
    />
  );
}
