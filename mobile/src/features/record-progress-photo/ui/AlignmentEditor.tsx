import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { t } from "@/shared/i18n";
import {
  adjustAlignment,
  type AlignedImageSource,
  type Alignment,
  DEFAULT_ALIGNMENT,
} from "@/shared/lib/photoAlignment";
import { Button, WrapRow } from "@/shared/ui";
import { CameraLayout } from "@/shared/ui/camera";
import { PhotoCaption, PhotoViewport } from "@/shared/ui/photo";

import { AlignmentButtons } from "./AlignmentButtons";
import { FrameGuides, type Overlay } from "./FrameGuides";
import { MovableImage } from "./MovableImage";

interface AlignmentEditorProps {
  title: ReactNode;
  source: Omit<AlignedImageSource, "alignment">;
  alignment: SharedValue<Alignment>;
  overlay: Overlay;
  saveLabel: string;
  isSaving?: boolean;
  onSave: () => void;
  onRetake?: () => void;
  /** Shown above the photo. */
  children?: ReactNode;
}

export function AlignmentEditor({
  title,
  source,
  alignment,
  overlay,
  saveLabel,
  isSaving,
  onSave,
  onRetake,
  children,
}: AlignmentEditorProps): ReactNode {
  return (
    <CameraLayout
      title={title}
      trailing={
        <Button variant="link" label={t("photos.align.reset")} onPress={() => alignment.set(DEFAULT_ALIGNMENT)} />
      }
      footer={
        <>
          <AlignmentButtons onChange={change => alignment.set(adjustAlignment(alignment.get(), change))} />
          <WrapRow>
            {onRetake && (
              <Button
                variant="secondary"
                label={t("photos.align.retake")}
                isDisabled={isSaving}
                onPress={onRetake}
                style={styles.retake}
              />
            )}
            <Button label={saveLabel} isLoading={isSaving} onPress={onSave} style={styles.save} />
          </WrapRow>
        </>
      }
    >
      {children}
      <PhotoViewport minHeight={0}>
        {frameWidth => (
          <>
            <MovableImage
              uri={source.uri}
              aspectRatio={source.aspectRatio}
              alignment={alignment}
              frameWidth={frameWidth}
            />
            <FrameGuides overlay={overlay} frameWidth={frameWidth} />
            <PhotoCaption edge="top" text={t("photos.align.hint")} />
          </>
        )}
      </PhotoViewport>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({ retake: { flexGrow: 1 }, save: { flexGrow: 2, maxWidth: "100%" } });
