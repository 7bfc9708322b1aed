import type { ReactNode } from "react";

import {
  createProgressPhotoStore,
  type ProgressPhoto,
  selectReferencePhoto,
  useGetPhotoSource,
  useHasPhotoFile,
} from "@/entities/progress-photo";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useRunSave } from "@/shared/ui";

import type { Realignment } from "../model/useRealignment";
import { AlignmentEditor } from "./AlignmentEditor";

export function RealignEditor({ photo, alignment, leaveAfterSave }: Realignment & { photo: ProgressPhoto }): ReactNode {
  const runSave = useRunSave();
  const getPhotoSource = useGetPhotoSource();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const referencePhoto = selectReferencePhoto(photoState, photo, useHasPhotoFile());

  function saveAlignment(): void {
    if (runSave(() => photoState.saveItems([{ ...photo, ...alignment.get() }]))) leaveAfterSave();
  }

  return (
    <AlignmentEditor
      title={t("photos.viewer.realign")}
      source={getPhotoSource(photo)}
      alignment={alignment}
      overlay={referencePhoto && { photo: referencePhoto }}
      saveLabel={t("common.save")}
      onSave={saveAlignment}
    />
  );
}
