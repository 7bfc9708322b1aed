import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

export function TakePhotosButton({ variant }: { variant?: "secondary" }): ReactNode {
  return (
    <Button
      variant={variant}
      icon="camera-outline"
      label={t("photos.takePhotos")}
      onPress={() => router.navigate("/check-in")}
    />
  );
}
