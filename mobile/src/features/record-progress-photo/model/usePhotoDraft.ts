import { useEffect, useRef, useState } from "react";

import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import type { PickedImage } from "@/shared/services/files";
import { useBackgroundListener } from "@/shared/services/useBackgroundListener";
import { showToast } from "@/shared/ui";

const PHOTO_OPTIONS = { maxSidePx: 1600, quality: 0.85 };

/** An unsaved photo. `uri` is a temporary file without metadata. */
export interface PhotoDraft {
  uri: string;
  aspectRatio: number;
  date: CalendarDate;
}

export interface PhotoDraftState {
  draft: PhotoDraft | null;
  /** Whether the app has been in the background since the draft's photo was taken or picked. */
  wasInBackground: boolean;
  isPreparing: boolean;
  capturePhoto: (takePicture: () => Promise<{ uri: string }>) => void;
  importPhoto: () => void;
  setDraftDate: (date: CalendarDate) => void;
  discardDraft: () => void;
}

/** Owns the draft's temporary file, and deletes it when the draft is discarded or the screen closes. */
export function usePhotoDraft(defaultDate: CalendarDate): PhotoDraftState {
  const { clock, crashReporter, images, temporaryFiles } = useServices();
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  const [wasInBackground, setWasInBackground] = useState(false);
  useBackgroundListener(() => setWasInBackground(true));

  const draftUri = draft?.uri;
  useEffect(() => (draftUri ? () => temporaryFiles.deleteFile(draftUri) : undefined), [draftUri, temporaryFiles]);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function createDraft({ uri: sourceUri, captureDate }: PickedImage): Promise<void> {
    setWasInBackground(false);
    const { uri, width, height } = await images
      .encodeJpeg(sourceUri, PHOTO_OPTIONS)
      .finally(() => temporaryFiles.deleteFile(sourceUri));
    const date = captureDate !== null && captureDate <= clock.getCurrentDate() ? captureDate : defaultDate;
    if (isMountedRef.current) setDraft({ uri, aspectRatio: width / height, date });
    else temporaryFiles.deleteFile(uri);
  }

  async function prepareDraft(getImage: () => Promise<PickedImage | null>, failureMessage: string): Promise<void> {
    setIsPreparing(true);
    try {
      const image = await getImage();
      if (image !== null) await createDraft(image);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: failureMessage, isError: true, position: "top" });
    }
    setIsPreparing(false);
  }

  return {
    draft,
    wasInBackground,
    isPreparing,
    capturePhoto: takePicture =>
      prepareDraft(async () => ({ uri: (await takePicture()).uri, captureDate: null }), t("camera.captureFailed")),
    importPhoto: () => prepareDraft(images.pickImage, t("camera.importFailed")),
    setDraftDate: date => setDraft(draft && { ...draft, date }),
    discardDraft: () => setDraft(null),
  };
}
