import { scaleHintSchema } from "@steadyplate/contracts/mealAnalysis";
import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { draftMealSchema, MEAL_SLOTS } from "@/entities/food";
import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import { createValueStore, type RecordStorage, trySetValue, type ValueStore } from "@/shared/storage";

import { INPUT_MODES, type MealPhoto } from "./mealInput";

/** A file, because a value that is removed from MMKV stays on disk until the next compaction. */
const DRAFT_PHOTO_PATH = "meal-draft.jpg";

/** A meal that has been neither saved nor discarded. */
const scanDraftSchema = z.object({
  target: z.object({ date: calendarDateSchema, slot: z.enum(MEAL_SLOTS) }),
  mode: z.enum(INPUT_MODES),
  photo: z.object({ scaleHint: scaleHintSchema.optional() }).nullable(),
  note: z.string(),
  description: z.string(),
  /** Null until the estimate has arrived. */
  meal: draftMealSchema.nullable(),
});
export type ScanDraft = z.infer<typeof scanDraftSchema>;

export function createScanDraftStore(storage: RecordStorage): ValueStore<ScanDraft | null> {
  return createValueStore(storage, { key: "scanDraft", schema: scanDraftSchema.nullable(), defaultValue: null });
}

export function deleteDraftPhoto({ photoStore, crashReporter }: Services, userId: string): Promise<void> {
  return photoStore.deletePhoto(userId, DRAFT_PHOTO_PATH).catch(crashReporter.reportError);
}

/** Copies `uri`, because temporary files are deleted at each start. A failure does not stop the scan. */
export async function storeDraftPhoto(services: Services, userId: string, uri: string): Promise<void> {
  await deleteDraftPhoto(services, userId);
  await services.photoStore.putPhoto(userId, DRAFT_PHOTO_PATH, uri).catch(services.crashReporter.reportError);
}

export function openDraftPhoto({ photoStore }: Services, userId: string, photo: ScanDraft["photo"]): MealPhoto | null {
  if (photo === null) return null;
  const uri = photoStore.getPhotoUri(userId, DRAFT_PHOTO_PATH);
  return { ...photo, uri, readBase64: () => photoStore.getPhoto(userId, DRAFT_PHOTO_PATH) };
}

export function deleteScanDraft(stores: AccountStores, services: Services): void {
  void deleteDraftPhoto(services, stores.userId);
  trySetValue(stores.getStore(createScanDraftStore), null, services.crashReporter);
}
