import { useEffect, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { type Alignment, DEFAULT_ALIGNMENT } from "@/shared/lib/photoAlignment";
import { useServices } from "@/shared/services";
import type { PickedImage } from "@/shared/services/files";
import { useBackgroundListener } from "@/shared/services/useBackgroundListener";
import { showToast } from "@/shared/ui";

import { deleteDraftFile, storeDraftFile } from "./storedPhotoDraft";

const PHOTO_OPTIONS = { maxSidePx: 1600, quality: 0.85 };

/** An unsaved photo. `uri` is a file without metadata. */
export interface PhotoDraft {
  uri: string;
  aspectRatio: number;
  date: CalendarDate;
  isImported: boolean;
  /** `draftAlignment` when the app last went to the background, where it can be terminated. */
  storedAlignment?: Alignment;
}

export interface PhotoDraftState {
  draft: PhotoDraft | null;
  /** Held here because locking the vault unmounts the editor. */
  draftAlignment: SharedValue<Alignment>;
  /** Whether the app has been in the background since the shutter was pressed or the picker closed. */
  wasInBackground: boolean;
  isPreparing: boolean;
  capturePhoto: (takePicture: () => Promise<{ uri: string }>) => void;
  importPhoto: () => void;
  setDraftDate: (date: CalendarDate) => void;
  restoreDraft: (draft: PhotoDraft) => void;
  discardDraft: () => void;
}

/** Owns the draft's temporary file and its stored copy, and deletes them when the draft is discarded or the screen closes. */
export function usePhotoDraft(
  defaultDate: CalendarDate,
  { usesCaptureDate }: { usesCaptureDate: boolean },
): PhotoDraftState {
  const services = useServices();
  const { clock, crashReporter, images, temporaryFiles } = services;
  const { userId } = useAccountStores();
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const draftAlignment = useSharedValue(DEFAULT_ALIGNMENT);
  const [isPreparing, setIsPreparing] = useState(false);
  const [wasInBackground, setWasInBackground] = useState(false);
  useBackgroundListener(() => {
    setWasInBackground(true);
    if (draft) setDraft({ ...draft, storedAlignment: draftAlignment.get() });
  });

  const draftUri = draft?.uri;
  useEffect(() => {
    if (!draftUri) return;
    return () => {
      services.temporaryFiles.deleteFile(draftUri);
      void deleteDraftFile(services, userId);
    };
  }, [draftUri, services, userId]);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function createDraft({ uri: sourceUri, captureDate }: PickedImage, isImported: boolean): Promise<void> {
    draftAlignment.set(DEFAULT_ALIGNMENT);
    const { uri, width, height } = await images
      .encodeJpeg(sourceUri, PHOTO_OPTIONS)
      .finally(() => temporaryFiles.deleteFile(sourceUri));
    const date =
      usesCaptureDate && captureDate !== null && captureDate <= clock.getCurrentDate() ? captureDate : defaultDate;
    await storeDraftFile(services, userId, uri);
    if (isMountedRef.current) return setDraft({ uri, aspectRatio: width / height, date, isImported });
    temporaryFiles.deleteFile(uri);
    await deleteDraftFile(services, userId);
  }

  function restoreDraft(storedDraft: PhotoDraft): void {
    draftAlignment.set(storedDraft.storedAlignment ?? DEFAULT_ALIGNMENT);
    setWasInBackground(true);
    setDraft(storedDraft);
  }

  async function prepareDraft(
    getImage: () => Promise<PickedImage | null>,
    { isImported }: { isImported: boolean },
  ): Promise<void> {
    setIsPreparing(true);
    try {
      const image = await getImage();
      if (image !== null) await createDraft(image, isImported);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t(isImported ? "camera.importFailed" : "camera.captureFailed"), isError: true });
    }
    setIsPreparing(false);
  }

  function capturePhoto(takePicture: () => Promise<{ uri: string }>): Promise<void> {
    setWasInBackground(false);
    return prepareDraft(async () => ({ uri: (await takePicture()).uri, captureDate: null }), { isImported: false });
  }

  // Android's picker sends the app to the background, which must not lock the picked photo.
  function importPhoto(): Promise<void> {
    return prepareDraft(() => images.pickImage().finally(() => setWasInBackground(false)), { isImported: true });
  }

  return {
    draft,
    draftAlignment,
    wasInBackground,
    isPreparing,
    capturePhoto,
    importPhoto,
    setDraftDate: date => setDraft(draft && { ...draft, date }),
    restoreDraft,
    discardDraft: () => setDraft(null),
  };
}
