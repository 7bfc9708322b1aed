import type { ReactNode } from "react";

import {
  createProgressPhotoStore,
  type ProgressPhoto,
  selectReferencePhoto,
  useGetPhotoSource,
} from "@/entities/progress-photo";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { Alignment } from "@/shared/lib/photoAlignment";
import { navigateBack, useRunSave } from "@/shared/ui";

import { AlignmentEditor } from "./AlignmentEditor";

export function RealignEditor({ photo }: { photo: ProgressPhoto }): ReactNode {
  const runSave = useRunSave();
  const getPhotoSource = useGetPhotoSource();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const referencePhoto = selectReferencePhoto(photoState, photo);

  function saveAlignment(alignment: Alignment): void {
    if (runSave(() => photoState.saveItems([{ ...photo, ...alignment }]))) navigateBack();
  }

  return (
    <AlignmentEditor
      title={t("photos.viewer.realign")}
      source={getPhotoSource(photo)}
      overlay={referencePhoto && { photo: referencePhoto }}
      saveLabel={t("common.save")}
      onSave={saveAlignment}
    />
  );
}
