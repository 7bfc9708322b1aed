import { router } from "expo-router";

import { formatMealTarget, listDraftItems } from "@/entities/food";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";
import { confirmDiscard, type Prompt } from "@/shared/ui";

import { createScanDraftStore, deleteScanDraft, type ScanDraft } from "./scanDraft";

function describeContents({ meal, photo }: ScanDraft): string {
  const foodCount = meal === null ? 0 : listDraftItems(meal).length;
  if (foodCount > 0) return t("meal.draft.foods", { count: foodCount });
  return photo === null ? t("meal.draft.text") : t("meal.draft.photo");
}

export function describeScanDraft(draft: ScanDraft, currentDate: CalendarDate): Pick<Prompt, "title" | "message"> {
  return {
    title: t("meal.draft.title", { meal: formatMealTarget(draft.target, currentDate) }),
    message: describeContents(draft),
  };
}

/** Offers to continue a meal that a restart interrupted. */
export function useScanDraftPrompt(): Prompt | null {
  const services = useServices();
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const draft = useAccountStore(createScanDraftStore, state => state.value);
  if (draft === null) return null;

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard(services.dialogs)) deleteScanDraft(stores, services);
  }

  return {
    ...describeScanDraft(draft, currentDate),
    action: { label: t("meal.draft.continue"), onPress: () => router.navigate("/scan-meal?resume=true") },
    dismissAction: { label: t("meal.draft.discard"), onPress: discardDraft },
  };
}
