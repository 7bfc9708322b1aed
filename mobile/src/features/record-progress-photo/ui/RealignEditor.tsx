import type { ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";

import {
  createProgressPhotoStore,
  type ProgressPhoto,
  selectReferencePhoto,
  useGetPhotoSource,
} from "@/entities/progress-photo";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { navigateBack, useRunSave } from "@/shared/ui";

import { AlignmentEditor } from "./AlignmentEditor";

export function RealignEditor({ photo }: { photo: ProgressPhoto }): ReactNode {
  const runSave = useRunSave();
  const getPhotoSource = useGetPhotoSource();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const referencePhoto = selectReferencePhoto(photoState, photo);
  const source = getPhotoSource(photo);
  const alignment = useSharedValue(source.alignment);

  function saveAlignment(): void {
    if (runSave(() => photoState.saveItems([{ ...photo, ...alignment.get() }]))) navigateBack();
  }

  return (
    <AlignmentEditor
      title={t("photos.viewer.realign")}
      source={source}
      alignment={alignment}
      overlay={referencePhoto && { photo: referencePhoto }}
      saveLabel={t("common.save")}
      onSave={saveAlignment}
    />
  );
}
