import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import { createFormDraftStore, isDraftExpired } from "@/shared/storage/formDraftStore";

/** In `PhotoStore`, because temporary files are deleted at each start. */
export const DRAFT_FILE_PATH = "check-in-draft.jpg";
export const DRAFT_FORM_KEY = "checkInPhoto";

export function deleteDraftFile({ photoStore, crashReporter }: Services, userId: string): Promise<void> {
  return photoStore.deletePhoto(userId, DRAFT_FILE_PATH).catch(crashReporter.reportError);
}

/** Copies `uri`. A failure does not stop the check-in, and leaves no partial file. */
export async function storeDraftFile(services: Services, userId: string, uri: string): Promise<void> {
  await deleteDraftFile(services, userId);
  try {
    await services.photoStore.putPhoto(userId, DRAFT_FILE_PATH, uri);
  } catch (error) {
    services.crashReporter.reportError(error);
    await deleteDraftFile(services, userId);
  }
}

export async function deleteExpiredDraftFile(stores: AccountStores, services: Services): Promise<void> {
  const draft = stores.getStore(createFormDraftStore).getState().value[DRAFT_FORM_KEY];
  if (!draft || isDraftExpired(draft, services.clock.getTimeMs())) await deleteDraftFile(services, stores.userId);
}
