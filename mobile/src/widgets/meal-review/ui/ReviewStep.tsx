import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  type DraftMeal,
  type FoodItem,
  formatMealTarget,
  listDraftItems,
  type MealSlot,
  type MealTarget,
  sumShownNutrients,
  type UpdateDraftMeal,
} from "@/entities/food";
import { NutrientList } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import type { MealInput } from "@/features/estimate-meal";
import { SlotChips, useDayProgress, useFoodLog } from "@/features/log-food";
import { DraftMealList, type DraftSheetRequest } from "@/features/search-food";
import { t } from "@/shared/i18n";
import { subtractEnergy } from "@/shared/lib/units";
import { useCurrentDate, useServices } from "@/shared/services";
import {
  Button,
  DoubleTapGuard,
  IconButton,
  navigateBack,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
  useHardwareBack,
  useSheetSubmit,
} from "@/shared/ui";

import { MealSummary } from "./MealSummary";
import { ReviewSheet } from "./ReviewSheet";

interface ReviewStepProps {
  /** Null when the estimate was skipped without a photo or a description. */
  input: MealInput | null;
  meal: DraftMeal;
  updateMeal: UpdateDraftMeal;
  target: MealTarget;
  onSlotChange: (slot: MealSlot) => void;
  /** Returns to the photo or the description. */
  onDiscardEstimate: () => void;
  onSaved: () => void;
}

export function ReviewStep({
  input,
  meal,
  updateMeal,
  target,
  onSlotChange,
  onDiscardEstimate,
  onSaved,
}: ReviewStepProps): ReactNode {
  const { dialogs } = useServices();
  const currentDate = useCurrentDate();
  const { logItemsWithUndo } = useFoodLog();
  const availableKcal = useDayProgress(target.date).remainingKcal;
  const { energyUnit } = useUnits();
  const items = listDraftItems(meal);
  const hasRows = meal.rows.length > 0;
  // Search can read the description of a skipped estimate, offline and without a scan.
  const phrase = input?.mode === "description" ? input.description.replace(/\n+/g, ", ") : undefined;
  const [sheetRequest, setSheetRequest] = useState<DraftSheetRequest | null>(hasRows ? null : { kind: "add", phrase });
  const note = input?.mode === "photo" && input.note !== "" ? input.note : undefined;
  const totals = sumShownNutrients(items, energyUnit);
  const saveItems = useSheetSubmit(
    (savedItems: FoodItem[]) => logItemsWithUndo(savedItems, { ...target, note }),
    onSaved,
  );
  useHardwareBack(confirmBack, sheetRequest === null);

  async function confirmBack(): Promise<void> {
    if (!hasRows) return onDiscardEstimate();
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
        isDisabled={items.length === 0}
        onPress={() => saveItems(items)}
      />
      {/* A meal that the phone reads itself puts Save in the position of Estimate at once. */}
      <DoubleTapGuard isLimitedToLastTouch />
    </>
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title={t("meal.review.title")} onBack={confirmBack} trailing={discardButton} />}
        footer={footer}
      >
        <MealSummary
          input={input}
          totals={totals}
          remainingKcal={subtractEnergy(availableKcal, totals.kcal, energyUnit)}
        />
        <DraftMealList meal={meal} updateMeal={updateMeal} onOpenSheet={setSheetRequest} />
        {note && <Notice icon="chatbubble-outline" message={note} />}
        {items.length > 0 && (
          <View>
            <SectionLabel label={t("meal.review.nutrients")} />
            <NutrientList totals={totals} energyUnit={energyUnit} />
          </View>
        )}
      </Screen>
      {sheetRequest && (
        <ReviewSheet
          request={sheetRequest}
          meal={meal}
          updateMeal={updateMeal}
          slot={target.slot}
          availableKcal={availableKcal}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </>
  );
}
