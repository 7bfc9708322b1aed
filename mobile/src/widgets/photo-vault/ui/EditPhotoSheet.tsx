import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { formatPose, POSE_OPTIONS, type ProgressPhoto } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { Button, Chip, DateChip, SectionLabel, Sheet, Text, WrapRow } from "@/shared/ui";

import { useMovePhoto } from "../model/useMovePhoto";

export function EditPhotoSheet({ photo, onClose }: { photo: ProgressPhoto; onClose: () => void }): ReactNode {
  const [target, setTarget] = useState({ date: photo.date, pose: photo.pose });
  const { isSwap, saveMove } = useMovePhoto(photo, target, () => {
    router.setParams(target);
    onClose();
  });

  return (
    <Sheet title={t("photos.edit.title")} onClose={onClose}>
      {isSwap && (
        <Text variant="detail" color="secondaryText">
          {t("photos.edit.swap", { pose: formatPose(photo.pose) })}
        </Text>
      )}
      <SectionLabel label={t("photos.edit.pose")} />
      <WrapRow>
        {POSE_OPTIONS.map(({ value: pose, label }) => (
          <Chip
            key={pose}
            label={label}
            isSelected={pose === target.pose}
            onPress={() => setTarget({ ...target, pose })}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <SectionLabel label={t("photos.checkIn.date")} />
      <WrapRow>
        <DateChip
          title={t("photos.checkIn.date")}
          date={target.date}
          onChange={date => setTarget({ ...target, date })}
        />
      </WrapRow>
      <Button label={t("common.save")} onPress={saveMove} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
