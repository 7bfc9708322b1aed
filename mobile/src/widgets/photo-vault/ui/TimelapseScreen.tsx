import type { ReactNode } from "react";

import type { Pose } from "@/entities/progress-photo";
import { TimelapseEditor, useTimelapse, useVideoExport, VideoExportScreen } from "@/features/play-timelapse";
import { VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import { ScreenHeader } from "@/shared/ui";

import { usePhotoCaptions } from "../model/usePhotoCaptions";
import { TakePhotosButton } from "./TakePhotosButton";

export function TimelapseScreen({ initialPose }: { initialPose: Pose }): ReactNode {
  const timelapse = useTimelapse(initialPose);
  const videoExport = useVideoExport(timelapse);
  const { formatCaption } = usePhotoCaptions();
  return (
    <VaultGate header={<ScreenHeader title={t("photos.timelapse.title")} />}>
      {videoExport.state.status === "idle" ? (
        <TimelapseEditor
          timelapse={timelapse}
          videoExport={videoExport}
          formatCaption={formatCaption}
          emptyAction={<TakePhotosButton />}
        />
      ) : (
        <VideoExportScreen videoExport={videoExport} />
      )}
    </VaultGate>
  );
}
