import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";
import { CameraPermissionGate } from "@/shared/ui/camera";

import type { CheckIn } from "../model/useCheckIn";
import { CheckInCamera } from "./CheckInCamera";
import { DraftEditor } from "./DraftEditor";
import type { Overlay } from "./FrameGuides";
import { PoseSteps } from "./PoseSteps";
import { WeeklyLimitScreen } from "./WeeklyLimitScreen";

export function CheckInStep({ checkIn, overlay }: { checkIn: CheckIn; overlay: Overlay }): ReactNode {
  if (checkIn.draft !== null) return <DraftEditor checkIn={checkIn} draft={checkIn.draft} overlay={overlay} />;
  if (checkIn.usedDate !== null) return <WeeklyLimitScreen checkIn={checkIn} usedDate={checkIn.usedDate} />;
  return (
    <CameraPermissionGate
      title={t("photos.checkIn.title")}
      deniedMessage={t("photos.checkIn.cameraDenied")}
      alternatives={
        <>
          <Button
            variant="secondary"
            icon="images-outline"
            label={t("camera.chooseFromLibrary")}
            isLoading={checkIn.isPreparing}
            onPress={checkIn.importPhoto}
          />
          <PoseSteps checkIn={checkIn} />
        </>
      }
    >
      <CheckInCamera checkIn={checkIn} overlay={overlay} />
    </CameraPermissionGate>
  );
}
