import { type RefObject, useEffect, useRef } from "react";

import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";
import type { BinaryFileWriter } from "@/shared/services/files";
import { showToast } from "@/shared/ui";

/**
 * Shares the view as a JPEG, which is deleted on unmount. Call it outside the vault's gate: Android's share sheet
 * locks the vault, and the receiving app still has to read the file.
 */
export function useImageSharing(viewRef: RefObject<unknown>): { isSharing: boolean; shareImage: () => void } {
  const { crashReporter, fileSharing, temporaryFiles, viewCapture } = useServices();
  const fileRef = useRef<BinaryFileWriter>(null);
  useEffect(
    () => () => {
      if (fileRef.current !== null) temporaryFiles.deleteFile(fileRef.current.getUri());
    },
    [temporaryFiles],
  );

  const { isPending, mutate } = useExclusiveMutation({
    mutationFn: async () => {
      const base64 = await viewCapture.captureJpeg(viewRef);
      fileRef.current = fileSharing.createBinaryFile("steadyplate-progress.jpg");
      fileRef.current.appendBase64(base64);
      await fileSharing.shareFile(fileRef.current.getUri(), "image/jpeg");
    },
    onError: error => {
      crashReporter.reportError(error);
      showToast({ message: t("photos.share.failed"), isError: true });
    },
  });
  return { isSharing: isPending, shareImage: () => mutate() };
}
