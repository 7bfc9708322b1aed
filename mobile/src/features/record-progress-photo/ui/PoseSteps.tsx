import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { POSE_OPTIONS } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { Button, Chip, WrapRow } from "@/shared/ui";

import type { CheckIn } from "../model/useCheckIn";

export function PoseSteps({ checkIn, onChange }: { checkIn: CheckIn; onChange?: () => void }): ReactNode {
  return (
    <WrapRow style={styles.row}>
      {POSE_OPTIONS.map(({ value, label }) => {
        const isCompleted = checkIn.completedPoses.includes(value);
        return (
          <Chip
            key={value}
            label={label}
            accessibilityLabel={isCompleted ? t("photos.checkIn.poseDone", { pose: label }) : label}
            icon={isCompleted ? "checkmark" : undefined}
            isSelected={value === checkIn.pose}
            onPress={() => {
              onChange?.();
              checkIn.selectPose(value);
            }}
            style={styles.chip}
          />
        );
      })}
      <Button
        variant="link"
        label={t("photos.checkIn.skip")}
        isDisabled={checkIn.isPreparing}
        onPress={() => {
          onChange?.();
          checkIn.advancePose();
        }}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: "center" }, chip: { minWidth: 64 } });
