import { useEffect, useRef, useState } from "react";

import { useAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";
import type { CapturedMealPhoto } from "@/shared/services/mealCamera";
import { showToast } from "@/shared/ui";

import type { MealPhoto } from "./mealInput";
import { deleteDraftPhoto, openDraftPhoto, type ScanDraft, storeDraftPhoto } from "./scanDraft";

const JPEG_OPTIONS = { maxSidePx: 1024, quality: 0.7, includeBase64: true };

type GetOriginal = () => Promise<CapturedMealPhoto | null>;

interface MealPhotoState {
  photo: MealPhoto | null;
  isPreparing: boolean;
  /** Resolves to null on cancellation, and on failure after showing `failureMessage`. */
  preparePhoto: (getOriginal: GetOriginal, failureMessage: string) => Promise<MealPhoto | null>;
  cancelPreparation: () => void;
  discardPhoto: () => void;
}

/** Owns the temporary files. The original is deleted once it is downscaled, and the result on discard or unmount. */
export function useMealPhoto(draftPhoto: ScanDraft["photo"]): MealPhotoState {
  const services = useServices();
  const { crashReporter, images, temporaryFiles } = services;
  const { userId } = useAccountStores();
  const [restoredPhoto, setRestoredPhoto] = useState(() => openDraftPhoto(services, userId, draftPhoto));
  const [photo, setPhoto] = useState<MealPhoto | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => (photo ? () => temporaryFiles.deleteFile(photo.uri) : undefined), [photo, temporaryFiles]);

  async function createPhoto(original: CapturedMealPhoto, signal: AbortSignal): Promise<MealPhoto | null> {
    try {
      const { uri, base64 = "" } = await images.encodeJpeg(original.uri, JPEG_OPTIONS);
      await storeDraftPhoto(services, userId, uri);
      if (!signal.aborted) return { uri, scaleHint: original.scaleHint, readBase64: async () => base64 };
      temporaryFiles.deleteFile(uri);
      await deleteDraftPhoto(services, userId);
      return null;
    } finally {
      temporaryFiles.deleteFile(original.uri);
    }
  }

  async function preparePhoto(getOriginal: GetOriginal, failureMessage: string): Promise<MealPhoto | null> {
    if (controllerRef.current !== null) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPreparing(true);
    try {
      const original = await getOriginal();
      const preparedPhoto = original && (await createPhoto(original, signal));
      setPhoto(preparedPhoto);
      return preparedPhoto;
    } catch (error) {
      // Unmounting the camera rejects its pending capture.
      if (signal.aborted) return null;
      crashReporter.reportError(error);
      showToast({ message: failureMessage, isError: true });
      return null;
    } finally {
      controllerRef.current = null;
      setIsPreparing(false);
    }
  }

  function discardPhoto(): void {
    setPhoto(null);
    setRestoredPhoto(null);
    void deleteDraftPhoto(services, userId);
  }

  return {
    photo: photo ?? restoredPhoto,
    isPreparing,
    preparePhoto,
    cancelPreparation: () => controllerRef.current?.abort(),
    discardPhoto,
  };
}
