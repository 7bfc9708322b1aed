import { useEffect } from "react";

import type { MealTarget } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";
import { trySetValue } from "@/shared/storage";

import { createScanDraftStore, deleteScanDraft } from "./scanDraft";
import type { MealScan } from "./useMealScan";

/** Stores `scan` after each change, so that it survives a restart. The returned function deletes it. */
export function useScanDraftStorage(scan: MealScan, target: MealTarget): () => void {
  const services = useServices();
  const stores = useAccountStores();
  const { mode, photo, note, description, meal, hasUnsavedInput } = scan;

  useEffect(() => {
    if (!hasUnsavedInput) return deleteScanDraft(stores, services);
    const draft = { target, mode, photo: photo && { scaleHint: photo.scaleHint }, note, description, meal };
    trySetValue(stores.getStore(createScanDraftStore), draft, services.crashReporter);
  }, [stores, services, hasUnsavedInput, target, mode, photo, note, description, meal]);

  return () => deleteScanDraft(stores, services);
}
