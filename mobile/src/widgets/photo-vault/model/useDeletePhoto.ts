import { deleteProgressPhotos, type ProgressPhoto } from "@/entities/progress-photo";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

/** The deletion asks first and has no undo, because no copy of a private photo may remain on the phone. */
export function useDeletePhoto(onDeleted: () => void): (photo: ProgressPhoto) => Promise<void> {
  const { crashReporter, dialogs, photoStore } = useServices();
  const stores = useAccountStores();
  return async photo => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("photos.viewer.deleteTitle"),
      message: t("photos.viewer.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteProgressPhotos(stores, photoStore, [photo]);
      showToast({ message: t("photos.viewer.deleted") });
      onDeleted();
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("photos.viewer.deleteFailed"), isError: true });
    }
  };
}
