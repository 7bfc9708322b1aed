import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRunWhenUnlocked } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { Button, DateChip, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

interface WeeklyLimitScreenProps {
  date: CalendarDate;
  usedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** Replaces the camera, so that a free user does not pose for a photo that cannot be saved. */
export function WeeklyLimitScreen({ date, usedDate, onSelectDate }: WeeklyLimitScreenProps): ReactNode {
  const runWhenUnlocked = useRunWhenUnlocked();
  return (
    <Screen header={<ScreenHeader title={t("photos.checkIn.title")} isModal />}>
      <View style={styles.date}>
        <DateChip title={t("photos.checkIn.date")} date={date} onChange={onSelectDate} />
      </View>
      <EmptyState
        icon="body-outline"
        title={t("photos.checkIn.limitTitle")}
        message={t("photos.checkIn.limitMessage", { date: formatDate(usedDate, "EEEE d MMMM") })}
      >
        <Button
          label={t("photos.checkIn.seePlans")}
          onPress={() => runWhenUnlocked("checkInLimit", () => onSelectDate(date))}
        />
        <Button
          variant="secondary"
          label={t("photos.checkIn.useOpenDate", { date: formatDate(usedDate, "EEEE") })}
          onPress={() => onSelectDate(usedDate)}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { alignItems: "center" } });
