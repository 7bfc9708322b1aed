import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodItem, type MealSlot, type MealTarget, sumShownNutrients } from "@/entities/food";
import type { MealEstimate } from "@/features/estimate-meal";
import { formatMealTarget, SlotChips, useDayProgress, useFoodLog, useSheetSubmit } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { useCurrentDate, useServices } from "@/shared/services";
import {
  Button,
  hideToast,
  IconButton,
  navigateBack,
  Notice,
  Screen,
  ScreenHeader,
  spacing,
  useHardwareBack,
} from "@/shared/ui";

import { useMealDraft } from "../model/useMealDraft";
import { MealSummary } from "./MealSummary";
import { ReviewItemCard } from "./ReviewItemCard";
import { ReviewSheet, type SheetRequest } from "./ReviewSheet";
import { UnmatchedPhrasesCard } from "./UnmatchedPhrasesCard";

interface ReviewStepProps {
  estimate: MealEstimate;
  target: MealTarget;
  onSlotChange: (slot: MealSlot) => void;
  /** Returns to the photo or the description. */
  onDiscardEstimate: () => void;
  onSaved: () => void;
}

export function ReviewStep({ estimate, target, onSlotChange, onDiscardEstimate, onSaved }: ReviewStepProps): ReactNode {
  const { dialogs } = useServices();
  const currentDate = useCurrentDate();
  const { logItemsWithUndo } = useFoodLog();
  const availableKcal = useDayProgress(target.date).remainingKcal;
  const draft = useMealDraft(estimate);
  const isEstimateSkipped = estimate.items.length === 0;
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(isEstimateSkipped ? { kind: "add" } : null);
  const { input } = estimate;
  const note = input?.mode === "photo" && input.note !== "" ? input.note : undefined;
  const totals = sumShownNutrients(draft.items);
  const saveItems = useSheetSubmit((items: FoodItem[]) => logItemsWithUndo(items, { ...target, note }), onSaved);
  useHardwareBack(confirmBack, sheetRequest === null);

  function openSheet(request: SheetRequest): void {
    // The toast's Undo would cover the sheet's close button.
    hideToast();
    setSheetRequest(request);
  }

  async function confirmBack(): Promise<void> {
    if (isEstimateSkipped && draft.items.length === 0) return onDiscardEstimate();
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("meal.review.backTitle"),
      message: t("meal.review.backMessage"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) onDiscardEstimate();
  }

  const discardButton = (
    <IconButton icon="close" color="secondaryText" label={t("meal.review.discard")} onPress={navigateBack} />
  );
  const footer = (
    <>
      <SlotChips slot={target.slot} onChange={onSlotChange} />
      <Button
        label={t("meal.review.save", { meal: formatMealTarget(target, currentDate) })}
        isDisabled={draft.items.length === 0}
        onPress={() => saveItems(draft.items)}
      />
    </>
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title={t("meal.review.title")} onBack={confirmBack} trailing={discardButton} />}
        footer={footer}
      >
        <MealSummary input={input} totals={totals} remainingKcal={availableKcal - totals.kcal} />
        {draft.unmatchedPhrases.length > 0 && (
          <UnmatchedPhrasesCard
            phrases={draft.unmatchedPhrases}
            onSearch={phrase => openSheet({ kind: "add", phrase })}
          />
        )}
        <View style={styles.list}>
          {draft.rows.map(row => (
            <ReviewItemCard
              key={row.id}
              item={row.item}
              onEdit={() => openSheet({ kind: "edit", row })}
              onSwap={() => openSheet({ kind: "swap", row })}
              onRemove={() => draft.removeRowWithUndo(row)}
            />
          ))}
          {draft.rows.length === 0 && <Notice icon="restaurant-outline" message={t("meal.review.empty")} />}
          <Button
            variant="link"
            icon="add"
            label={t("meal.review.addFood")}
            onPress={() => openSheet({ kind: "add" })}
            style={styles.addButton}
          />
        </View>
        {note && <Notice icon="chatbubble-outline" message={note} />}
      </Screen>
      {sheetRequest && (
        <ReviewSheet
          request={sheetRequest}
          draft={draft}
          slot={target.slot}
          availableKcal={availableKcal}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, addButton: { alignSelf: "flex-start" } });
