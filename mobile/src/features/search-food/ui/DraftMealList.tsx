import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type DraftMeal, listUnresolvedPhrases, type UpdateDraftMeal } from "@/entities/food";
import { t } from "@/shared/i18n";
import { Button, Notice, spacing } from "@/shared/ui";

import { type IndexedRow, removeRowWithUndo } from "../model/draftRowActions";
import { DraftItemCard } from "./DraftItemCard";
import { UnmatchedPhrasesCard } from "./UnmatchedPhrasesCard";

export type DraftSheetRequest = { kind: "add"; phrase?: string } | { kind: "edit" | "swap"; row: IndexedRow };

interface DraftMealListProps {
  meal: DraftMeal;
  updateMeal: UpdateDraftMeal;
  onOpenSheet: (request: DraftSheetRequest) => void;
}

/** The unmatched words and the foods of a meal that is not logged yet. */
export function DraftMealList({ meal, updateMeal, onOpenSheet }: DraftMealListProps): ReactNode {
  const phrases = listUnresolvedPhrases(meal);
  const rows = meal.rows.flatMap(({ item, isRemoved }, rowIndex) => (isRemoved ? [] : { item, rowIndex }));
  return (
    <View style={styles.list}>
      {phrases.length > 0 && (
        <UnmatchedPhrasesCard phrases={phrases} onSearch={phrase => onOpenSheet({ kind: "add", phrase })} />
      )}
      {rows.map(row => (
        <DraftItemCard
          key={row.rowIndex}
          item={row.item}
          onEdit={() => onOpenSheet({ kind: "edit", row })}
          onSwap={() => onOpenSheet({ kind: "swap", row })}
          onRemove={() => removeRowWithUndo(updateMeal, row)}
        />
      ))}
      {rows.length === 0 && <Notice icon="restaurant-outline" message={t("meal.review.empty")} />}
      <Button
        variant="link"
        icon="add"
        label={t("meal.review.addFood")}
        onPress={() => onOpenSheet({ kind: "add" })}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, addButton: { alignSelf: "flex-start" } });
