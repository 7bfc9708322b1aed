import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Pose, POSE_OPTIONS } from "@/entities/progress-photo";
import { useRunWhenUnlocked } from "@/entities/subscription";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { Button, Chip, DateChip, EmptyState, Screen, ScreenHeader, Text, WrapRow } from "@/shared/ui";

import type { CheckIn } from "../model/useCheckIn";

/** Replaces the camera when the free limit would reject the photo. */
export function WeeklyLimitScreen({ checkIn, usedDate }: { checkIn: CheckIn; usedDate: CalendarDate }): ReactNode {
  const { date, selectDate } = checkIn;
  const runWhenUnlocked = useRunWhenUnlocked();

  function importPose(pose: Pose): void {
    if (checkIn.isPreparing) return;
    checkIn.selectPose(pose);
    checkIn.importPhoto();
  }

  return (
    <Screen header={<ScreenHeader title={t("photos.checkIn.title")} isModal />}>
      <View style={styles.date}>
        <DateChip title={t("photos.checkIn.date")} date={date} onChange={selectDate} />
      </View>
      <EmptyState
        icon="body-outline"
        title={t("photos.checkIn.limitTitle")}
        message={t("photos.checkIn.limitMessage", { date: formatDate(usedDate, "weekdayDayMonth") })}
      >
        <Button label={t("photos.checkIn.seePlans")} onPress={() => runWhenUnlocked("checkInLimit", () => undefined)} />
        <Button
          variant="secondary"
          label={t("photos.checkIn.addToUsedDate", { date: formatDate(usedDate, "weekday") })}
          onPress={() => selectDate(usedDate)}
        />
      </EmptyState>
      <Text variant="detail" color="secondaryText" align="center">
        {t("photos.checkIn.importOlder")}
      </Text>
      <WrapRow style={styles.poses}>
        {POSE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            icon="images-outline"
            label={label}
            accessibilityLabel={t("photos.checkIn.importPose", { pose: label })}
            onPress={() => importPose(value)}
          />
        ))}
      </WrapRow>
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { alignItems: "center" }, poses: { justifyContent: "center" } });
