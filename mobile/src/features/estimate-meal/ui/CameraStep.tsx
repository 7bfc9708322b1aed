import { type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import type { MealCameraHandle, MealCameraStatus } from "@/shared/services/mealCamera";
import { createStyleSheetHook, radii, spacing, Text, useColors } from "@/shared/ui";
import { CameraButton, CameraLayout, ShutterRow } from "@/shared/ui/camera";
import { PhotoCaption } from "@/shared/ui/photo";

import type { MealScan } from "../model/useMealScan";
import { ModeSwitch } from "./ModeSwitch";
import { NoteField } from "./NoteField";

export function CameraStep({ scan }: { scan: MealScan }): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const { MealCamera } = useServices();
  const cameraRef = useRef<MealCameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<MealCameraStatus>("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);

  function getCaption(): string {
    if (cameraStatus === "unavailable") return t("meal.camera.unavailable");
    return scan.failure === "needsConnection" ? t("meal.camera.offline") : t("meal.camera.hint");
  }

  const footer = (
    <>
      <NoteField scan={scan} isLabelHidden />
      <ShutterRow
        label={t("meal.camera.shutter")}
        isDisabled={cameraStatus !== "ready" || scan.isPreparingPhoto}
        onPress={() => cameraRef.current && scan.capturePhoto(cameraRef.current)}
        leading={
          <CameraButton
            icon="images-outline"
            label={t("camera.chooseFromLibrary")}
            isDisabled={scan.isPreparingPhoto}
            onPress={scan.importPhoto}
          />
        }
        trailing={
          <View style={styles.scanCount}>
            <Text variant="caption" weight="medium" color="onDark" align="center" maxFontSizeMultiplier={1.3}>
              {t("meal.scansLeft", { count: scan.remainingScanCount })}
            </Text>
          </View>
        }
      />
    </>
  );

  return (
    <CameraLayout
      title={t("meal.titles.photo")}
      preview={<MealCamera ref={cameraRef} isFlashOn={isFlashOn} onStatusChange={setCameraStatus} />}
      trailing={
        <CameraButton
          icon={isFlashOn ? "flash" : "flash-off-outline"}
          label={isFlashOn ? t("meal.camera.flashOff") : t("meal.camera.flashOn")}
          isActive={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
      footer={footer}
    >
      <ModeSwitch mode={scan.mode} onChange={scan.selectMode} />
      <View style={styles.viewfinder}>
        {scan.isPreparingPhoto && <ActivityIndicator size="large" color={colors.onDark} style={styles.indicator} />}
        <PhotoCaption edge="bottom" text={getCaption()} />
      </View>
    </CameraLayout>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  viewfinder: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  indicator: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.scrim },
  scanCount: {
    maxWidth: 88,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
}));
