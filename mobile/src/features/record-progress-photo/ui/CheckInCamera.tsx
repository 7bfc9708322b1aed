import { CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { createStyleSheetHook, DateChip, radii, Text, useColors } from "@/shared/ui";
import { CameraButton, CameraLayout, ShutterRow } from "@/shared/ui/camera";
import { PhotoCaption, PhotoViewport } from "@/shared/ui/photo";

import { useCameraSettings } from "../model/useCameraSettings";
import type { CheckIn } from "../model/useCheckIn";
import { useCountdown } from "../model/useCountdown";
import { FrameGuides, type Overlay } from "./FrameGuides";
import { PoseSteps } from "./PoseSteps";

/** The preview has the aspect ratio of the stored frame, so that the overlay aligns with the saved photo too. */
export function CheckInCamera({ checkIn, overlay }: { checkIn: CheckIn; overlay: Overlay }): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "unavailable">("starting");
  const { facing, timerSeconds, flipCamera, cycleTimer } = useCameraSettings();
  const hasTimer = timerSeconds > 0;

  function takePhoto(): void {
    const camera = cameraRef.current;
    if (camera !== null) checkIn.capturePhoto(() => camera.takePictureAsync());
  }
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(takePhoto);
  const isCountingDown = remainingSeconds !== null;
  const isBusy = isCountingDown || checkIn.isPreparing;

  function selectDate(date: CalendarDate): void {
    cancelCountdown();
    checkIn.selectDate(date);
  }

  function handleShutterPress(): void {
    if (isCountingDown) cancelCountdown();
    else if (hasTimer) startCountdown(timerSeconds);
    else takePhoto();
  }

  return (
    <CameraLayout
      title={<DateChip title={t("photos.checkIn.date")} date={checkIn.date} onChange={selectDate} />}
      trailing={
        <CameraButton
          icon="timer-outline"
          label={hasTimer ? t("photos.checkIn.timerOn", { seconds: timerSeconds }) : t("photos.checkIn.timerOff")}
          text={hasTimer ? t("photos.checkIn.timerSeconds", { seconds: timerSeconds }) : undefined}
          isActive={hasTimer}
          onPress={cycleTimer}
        />
      }
      footer={
        <>
          <PoseSteps checkIn={checkIn} onChange={cancelCountdown} />
          <ShutterRow
            label={t(isCountingDown ? "photos.checkIn.stopTimer" : "photos.checkIn.shutter")}
            isCountingDown={isCountingDown}
            isDisabled={cameraStatus !== "ready" || checkIn.isPreparing}
            onPress={handleShutterPress}
            leading={
              <CameraButton
                icon="images-outline"
                label={t("camera.chooseFromLibrary")}
                isDisabled={isBusy}
                onPress={checkIn.importPhoto}
              />
            }
            trailing={
              <CameraButton
                icon="camera-reverse-outline"
                label={t("photos.checkIn.flip")}
                isDisabled={isBusy}
                onPress={flipCamera}
              />
            }
          />
        </>
      }
    >
      <PhotoViewport minHeight={0}>
        {frameWidth => (
          <>
            {isFocused && (
              <CameraView
                ref={cameraRef}
                facing={facing}
                mirror={facing === "front"}
                ratio="4:3"
                onCameraReady={() => setCameraStatus("ready")}
                onMountError={() => setCameraStatus("unavailable")}
                style={StyleSheet.absoluteFill}
              />
            )}
            <FrameGuides overlay={overlay} frameWidth={frameWidth} />
            <PhotoCaption
              edge="top"
              text={t(
                cameraStatus === "unavailable"
                  ? "photos.checkIn.cameraUnavailable"
                  : `photos.checkIn.hints.${checkIn.pose}`,
              )}
            />
            {isBusy && (
              <View style={styles.indicator}>
                {isCountingDown ? (
                  <Text allowFontScaling={false} variant="largeFigure" color="onDark" style={styles.countdown}>
                    {remainingSeconds}
                  </Text>
                ) : (
                  <ActivityIndicator size="large" color={colors.onDark} />
                )}
              </View>
            )}
          </>
        )}
      </PhotoViewport>
    </CameraLayout>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  indicator: {
    width: 136,
    height: 136,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  // The countdown must be legible from several metres.
  countdown: { fontSize: 80, lineHeight: 96 },
}));
