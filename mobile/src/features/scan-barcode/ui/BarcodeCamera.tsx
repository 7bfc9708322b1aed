import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { t } from "@/shared/i18n";
import { WrapRow } from "@/shared/ui";
import { CameraButton, CameraLayout } from "@/shared/ui/camera";

import { calculateScanBox, isInsideScanBox, type Size } from "../model/scanBox";
import type { BarcodeScanner } from "../model/useBarcodeScanner";
import { useScannerZoom } from "../model/useScannerZoom";
import { ScanBoxOverlay } from "./ScanBoxOverlay";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };

export function BarcodeCamera({ scanner }: { scanner: BarcodeScanner }): ReactNode {
  const { sheet, isLookingUp } = scanner;
  const [viewSize, setViewSize] = useState<Size>(useWindowDimensions());
  const scanBoxRef = useRef(calculateScanBox(viewSize));
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isScanning = cameraState === "ready" && sheet === null && !isLookingUp;
  const { zoom, isAutomatic, selectNextStep, applyPinch } = useScannerZoom(isScanning);
  const pinchGesture = Gesture.Pinch()
    .withTestId("barcode-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange }) => applyPinch(scaleChange));
  const idleStatus = cameraState === "failed" ? t("barcode.cameraFailed") : t("barcode.hint");

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scanBoxRef.current = calculateScanBox(layout);
    setViewSize(layout);
  }

  function handleBarcodeScanned({ data, type, cornerPoints = [] }: BarcodeScanningResult): void {
    if (isInsideScanBox(cornerPoints, scanBoxRef.current)) scanner.handleScan(data, type);
  }

  const preview = (
    <GestureDetector gesture={pinchGesture}>
      <View onLayout={handleLayout} style={styles.fill}>
        <CameraView
          barcodeScannerSettings={BARCODE_SETTINGS}
          enableTorch={isTorchOn && sheet === null}
          zoom={zoom}
          onBarcodeScanned={handleBarcodeScanned}
          onCameraReady={() => setCameraState("ready")}
          onMountError={() => setCameraState("failed")}
          style={styles.fill}
        />
        <ScanBoxOverlay
          viewSize={viewSize}
          status={isLookingUp ? t("barcode.lookingUp") : idleStatus}
          isLookingUp={isLookingUp}
        />
      </View>
    </GestureDetector>
  );

  const torchButton = (
    <CameraButton
      icon={isTorchOn ? "flashlight" : "flashlight-outline"}
      label={isTorchOn ? t("barcode.torchOff") : t("barcode.torchOn")}
      isActive={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  const footer = (
    <WrapRow style={styles.actions}>
      {isLookingUp && sheet === null ? (
        <CameraButton
          icon="close"
          label={t("common.cancel")}
          text={t("common.cancel")}
          onPress={scanner.resumeScanning}
        />
      ) : (
        <>
          <CameraButton
            icon="keypad-outline"
            label={t("barcode.typed.open")}
            text={t("barcode.typed.open")}
            onPress={scanner.openTypedEntry}
          />
          <CameraButton
            icon="search"
            label={t("barcode.changeZoom")}
            text={isAutomatic ? t("barcode.autoZoom") : t("barcode.zoom")}
            onPress={selectNextStep}
          />
        </>
      )}
    </WrapRow>
  );

  return <CameraLayout title={t("barcode.title")} preview={preview} trailing={torchButton} footer={footer} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, actions: { justifyContent: "center" } });
