import { lightFormat } from "date-fns/lightFormat";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatTime, t } from "@/shared/i18n";
import { toLocalInstant } from "@/shared/lib/calendarDate";
import { useCurrentDate, useServices } from "@/shared/services";
import { Chip, type IconName, spacing, SwitchRow, Text, WrapRow } from "@/shared/ui";

import type { ReminderKind } from "../model/reminderStores";

const ICONS: Record<ReminderKind, IconName> = {
  morning: "scale-outline",
  breakfast: "cafe-outline",
  lunch: "sunny-outline",
  dinner: "moon-outline",
  snack: "nutrition-outline",
};
/** Aligns the time with the title of the switch row. */
const TITLE_INSET = 64;

interface ReminderRowProps {
  kind: ReminderKind;
  /** Defaults to the name of `kind`. */
  title?: string;
  /** `HH:mm`. */
  time: string;
  isEnabled: boolean;
  onToggle: (isEnabled: boolean) => void;
  onChangeTime: (time: string) => void;
}

export function ReminderRow({ kind, title, time, isEnabled, onToggle, onChangeTime }: ReminderRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const instant = toLocalInstant(useCurrentDate(), time);
  const name = title ?? t(`reminders.names.${kind}`);
  const timeTitle = t("reminders.timeTitle", { name });
  const timeLabel = formatTime(instant);

  return (
    <View>
      <SwitchRow icon={ICONS[kind]} title={name} isOn={isEnabled} onChange={onToggle} />
      {isEnabled && (
        <WrapRow style={styles.timeRow}>
          <Text variant="detail" color="secondaryText">
            {t("reminders.timeRow")}
          </Text>
          <Chip
            icon="time-outline"
            label={timeLabel}
            accessibilityLabel={`${timeTitle}: ${timeLabel}`}
            onPress={() => setIsPickerOpen(true)}
          />
        </WrapRow>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={timeTitle}
          value={instant}
          onSelect={value => onChangeTime(lightFormat(value, "HH:mm"))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    alignItems: "center",
    justifyContent: "space-between",
    paddingStart: TITLE_INSET,
    paddingEnd: spacing.lg,
    paddingBottom: spacing.md,
  },
});
