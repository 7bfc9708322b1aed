import type { Pose } from "@/entities/progress-photo";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showToast, useFormDraft } from "@/shared/ui";

import { DRAFT_FILE_PATH, DRAFT_FORM_KEY } from "./storedPhotoDraft";
import type { PhotoDraft, PhotoDraftState } from "./usePhotoDraft";

/** Restores an unsaved photo and its `pose` after a restart. */
export function usePhotoDraftRecovery(
  { draft, restoreDraft }: PhotoDraftState,
  pose: Pose,
  selectPose: (pose: Pose) => void,
): void {
  const { photoStore } = useServices();
  const { userId } = useAccountStores();
  useFormDraft<{ draft?: PhotoDraft; pose?: Pose }>({
    formKey: DRAFT_FORM_KEY,
    defaultValues: {},
    // A file's URI changes with app updates, so none is stored.
    values: draft ? { draft: { ...draft, uri: "" }, pose } : {},
    hasToast: false,
    canRestore: () => photoStore.hasPhoto(userId, DRAFT_FILE_PATH),
    onRestore: stored => {
      if (!stored.draft || !stored.pose) return;
      restoreDraft({ ...stored.draft, uri: photoStore.getPhotoUri(userId, DRAFT_FILE_PATH) });
      selectPose(stored.pose);
      showToast({ message: t("photos.checkIn.draftRestored"), icon: "create-outline" });
    },
  });
}
