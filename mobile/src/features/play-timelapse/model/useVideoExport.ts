import { useEffect, useState } from "react";

import { useGetPhotoSource } from "@/entities/progress-photo";
import { useAccountStores } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import type { AlignedImageSource } from "@/shared/lib/photoAlignment";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";
import type { BinaryFileWriter } from "@/shared/services/files";
import { useBackgroundListener } from "@/shared/services/useBackgroundListener";
import type { EncodingResult, VideoEncoderProps } from "@/shared/services/video";
import { showToast } from "@/shared/ui";

import type { Timelapse } from "./useTimelapse";

type ExportState =
  | { status: "idle"; failureMessage?: string }
  | { status: "encoding"; file: BinaryFileWriter }
  | { status: "ready"; file: BinaryFileWriter; videoUri: string };

export interface VideoExport {
  state: ExportState;
  /** The index of the frame that is being encoded. */
  frameIndex: number;
  encoderProps: VideoEncoderProps;
  startExport: () => void;
  /** Cancels a running export, or discards the finished video. */
  closeExport: () => void;
  shareVideo: (videoUri: string) => void;
}

/**
 * Owns the video's temporary file. Call it outside the vault's gate: Android's share sheet locks the vault,
 * and the receiving app still has to read the file.
 */
export function useVideoExport({ pose, photos, photosPerSecond }: Timelapse): VideoExport {
  const { crashReporter, fileSharing, haptics, photoStore, temporaryFiles } = useServices();
  const { userId } = useAccountStores();
  const getPhotoSource = useGetPhotoSource();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const [frameIndex, setFrameIndex] = useState(0);

  const file = state.status === "idle" ? null : state.file;
  useEffect(() => (file ? () => temporaryFiles.deleteFile(file.getUri()) : undefined), [file, temporaryFiles]);

  /** Does nothing unless an export is running, so the first failure is the one shown. */
  function failExport(failureMessage: string): void {
    setState(currentState => (currentState.status === "encoding" ? { status: "idle", failureMessage } : currentState));
  }
  useBackgroundListener(() => failExport(t("photos.timelapse.failures.interrupted")));

  function startExport(): void {
    setFrameIndex(0);
    try {
      setState({ status: "encoding", file: fileSharing.createBinaryFile(`steadyplate-${pose}-timelapse.mp4`) });
    } catch (error) {
      crashReporter.reportError(error);
      setState({ status: "idle", failureMessage: t("photos.timelapse.failures.failed") });
    }
  }

  async function readFrame(index: number): Promise<AlignedImageSource> {
    const photo = photos[index];
    if (photo === undefined) throw new RangeError(`index ${index} is outside the ${photos.length} photos`);
    setFrameIndex(index);
    const base64 = await photoStore.getPhoto(userId, photo.localPath).catch(error => {
      failExport(t("photos.timelapse.failures.unreadable", { date: formatDate(photo.date, "longDate") }));
      throw error;
    });
    return { ...getPhotoSource(photo), uri: `data:image/jpeg;base64,${base64}` };
  }

  function handleFinish(result: EncodingResult): void {
    if (file === null) return;
    if (result !== "completed") return failExport(t(`photos.timelapse.failures.${result}`));
    haptics.playSuccess();
    setState({ status: "ready", file, videoUri: file.getUri() });
  }

  const { mutate: shareVideo } = useExclusiveMutation({
    mutationFn: (videoUri: string) => fileSharing.shareFile(videoUri, "video/mp4"),
    onError: error => {
      crashReporter.reportError(error);
      showToast({ message: t("photos.timelapse.shareFailed"), isError: true });
    },
  });

  return {
    state,
    frameIndex,
    encoderProps: {
      frameCount: photos.length,
      framesPerSecond: photosPerSecond,
      readFrame,
      writeChunk: async chunk => file?.appendBase64(chunk),
      onFinish: handleFinish,
    },
    startExport,
    closeExport: () => setState({ status: "idle" }),
    shareVideo,
  };
}
