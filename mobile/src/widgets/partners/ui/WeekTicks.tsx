import type { ReactNode } from "react";
import { View } from "react-native";

import type { MemberWeek } from "@/entities/group";
import { formatDate, t } from "@/shared/i18n";
import { listIsoWeekDates } from "@/shared/lib/calendarDate";
import { createStyleSheetHook, Icon, radii, Text } from "@/shared/ui";

export function WeekTicks({ name, week: { checkInDates, localDate } }: { name: string; week: MemberWeek }): ReactNode {
  const styles = useStyleSheet();
  const weekdays = checkInDates.map(date => formatDate(date, "weekday")).join(", ");
  const label = weekdays
    ? t("partners.member.checkInDays", { name, weekdays })
    : t("partners.member.noCheckInDays", { name });
  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      {listIsoWeekDates(localDate).map(date =>
        checkInDates.includes(date) ? (
          <View key={date} style={[styles.day, styles.checkedDay]}>
            <Icon name="checkmark" size={14} color="page" />
          </View>
        ) : (
          <View
            key={date}
            style={[styles.day, date < localDate && styles.pastDay, date === localDate && styles.currentDay]}
          >
            <Text
              variant="caption"
              color={date === localDate ? "text" : "secondaryText"}
              allowFontScaling={false}
              style={styles.letter}
            >
              {formatDate(date, "weekdayInitial")}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  week: { flexDirection: "row", gap: 3, flexGrow: 1, flexBasis: 140, maxWidth: 172 },
  day: {
    flex: 1,
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  checkedDay: { backgroundColor: colors.success },
  pastDay: { backgroundColor: colors.raised },
  currentDay: { borderColor: colors.accentText },
  letter: { fontSize: 11, lineHeight: 14 },
}));
