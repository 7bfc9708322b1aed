import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { type AlignmentChange, FRAME_ASPECT_RATIO } from "@/shared/lib/photoAlignment";
import { createStyleSheetHook, getSurfaceFill, IconButton, type IconName, radii, spacing, Text } from "@/shared/ui";

const MOVE_X_STEP = 0.01;
const MOVE_Y_STEP = MOVE_X_STEP * FRAME_ASPECT_RATIO;
const SCALE_STEP = 1.02;
const ROTATION_STEP_DEG = 1;

interface AlignmentButton {
  icon: IconName;
  label: string;
  change: AlignmentChange;
  isMirrored?: boolean;
}

const BUTTON_GROUPS: { title: string; buttons: AlignmentButton[] }[] = [
  {
    title: t("photos.align.zoom"),
    buttons: [
      { icon: "remove", label: t("photos.align.zoomOut"), change: { scaleFactor: 1 / SCALE_STEP } },
      { icon: "add", label: t("photos.align.zoomIn"), change: { scaleFactor: SCALE_STEP } },
    ],
  },
  {
    title: t("photos.align.rotate"),
    buttons: [
      {
        icon: "reload",
        label: t("photos.align.rotateLeft"),
        change: { rotationDeg: -ROTATION_STEP_DEG },
        isMirrored: true,
      },
      { icon: "reload", label: t("photos.align.rotateRight"), change: { rotationDeg: ROTATION_STEP_DEG } },
    ],
  },
  {
    title: t("photos.align.move"),
    buttons: [
      { icon: "arrow-back", label: t("photos.align.moveLeft"), change: { moveX: -MOVE_X_STEP } },
      { icon: "arrow-up", label: t("photos.align.moveUp"), change: { moveY: -MOVE_Y_STEP } },
      { icon: "arrow-down", label: t("photos.align.moveDown"), change: { moveY: MOVE_Y_STEP } },
      { icon: "arrow-forward", label: t("photos.align.moveRight"), change: { moveX: MOVE_X_STEP } },
    ],
  },
];

/** A button for each direction of each gesture. */
export function AlignmentButtons({ onChange }: { onChange: (change: AlignmentChange) => void }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.groups}>
      {BUTTON_GROUPS.map(({ title, buttons }) => (
        <View key={title}>
          <View style={styles.buttons}>
            {buttons.map(({ icon, label, change, isMirrored }) => (
              <View key={label} style={isMirrored && styles.mirrored}>
                <IconButton icon={icon} label={label} onPress={() => onChange(change)} />
              </View>
            ))}
          </View>
          <Text aria-hidden variant="caption" color="secondaryText" align="center">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  // The negative margin keeps the eight buttons on one line on a screen that is 375 points wide.
  groups: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  buttons: { flexDirection: "row", marginBottom: 2, borderRadius: radii.control, ...getSurfaceFill(colors) },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
