import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DailyIntake } from "@/entities/expenditure";
import { createDayMarkStore } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { useIsSubscriber } from "@/entities/subscription";
import { useAccountStores } from "@/shared/account";
import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Icon, Sheet, spacing, Text, Touchable, useRunSave } from "@/shared/ui";

import { describeDay, formatDayIntake } from "../model/describeDay";
import { getBarKind } from "../model/intakeChart";
import { useOpenDay } from "../model/useOpenDay";

function DayRow({ day, onOpen }: { day: DailyIntake; onOpen: (date: CalendarDate) => void }): ReactNode {
  const { date, isCounted } = day;
  const { energyUnit } = useUnits();
  const dateLabel = formatDayLabel(date, useCurrentDate());
  const markStore = useAccountStores().getStore(createDayMarkStore);
  const isSubscriber = useIsSubscriber();
  const runSave = useRunSave();
  return (
    <View style={styles.row}>
      <Touchable aria-label={describeDay(day, energyUnit)} onPress={() => onOpen(date)} style={styles.day}>
        <Text weight="medium">{dateLabel}</Text>
        <Text variant="detail" color={getBarKind(day) === "over" ? "error" : "secondaryText"}>
          {formatDayIntake(day, energyUnit)}
        </Text>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isCounted}
        aria-label={t("insights.dayList.markLabel", { date: dateLabel })}
        disabled={!isSubscriber}
        onPress={() => runSave(() => markStore.getState().saveItems([{ date, isComplete: !isCounted }]))}
        style={styles.checkbox}
      >
        <Icon
          name={isCounted ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={isCounted ? "accentText" : "secondaryText"}
        />
      </Touchable>
    </View>
  );
}

/** Lists `days` newest first. A row opens its day, and its checkbox marks the day complete or incomplete. */
export function DayListSheet({ days, onClose }: { days: readonly DailyIntake[]; onClose: () => void }): ReactNode {
  const openDay = useOpenDay();

  function closeAndOpenDay(date: CalendarDate): void {
    onClose();
    openDay(date);
  }

  return (
    <Sheet isFullHeight title={t("insights.dayList.title")} subtitle={t("insights.dayList.subtitle")} onClose={onClose}>
      <BottomSheetFlatList<DailyIntake>
        data={[...days].reverse()}
        keyExtractor={(day: DailyIntake) => day.date}
        renderItem={({ item }: { item: DailyIntake }) => <DayRow day={item} onOpen={closeAndOpenDay} />}
        initialNumToRender={14}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingLeft: spacing.lg, paddingRight: spacing.xs },
  day: { flex: 1, paddingVertical: spacing.sm },
  checkbox: { alignItems: "center" },
});
