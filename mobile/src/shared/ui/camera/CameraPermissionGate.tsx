import type { ReactNode } from "react";

import { t } from "../../i18n";
import { useServices } from "../../services";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { CameraLayout } from "./CameraLayout";
import { useCameraPermission } from "./useCameraPermission";

interface CameraPermissionGateProps {
  title: string;
  /** Explains the purpose of the permission, and the alternatives to granting it. */
  deniedMessage: string;
  /** Secondary buttons for the actions that need no camera. */
  alternatives: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the app may use the camera. */
export function CameraPermissionGate({
  title,
  deniedMessage,
  alternatives,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { externalLinks } = useServices();
  const permission = useCameraPermission();
  if (permission === "granted") return children;
  if (permission === "pending") return <CameraLayout title={title} />;
  return (
    <Screen header={<ScreenHeader title={title} isModal />}>
      <EmptyState icon="camera-outline" title={t("camera.deniedTitle")} message={deniedMessage}>
        <Button label={t("common.openSettings")} onPress={() => void externalLinks.openAppSettings()} />
        {alternatives}
      </EmptyState>
    </Screen>
  );
}
