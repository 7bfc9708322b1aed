import type { ReactNode } from "react";

import { MEAL_SLOTS } from "@/entities/food";
import { t } from "@/shared/i18n";
import { ListRow, Notice, RowGroup, Screen, ScreenHeader, SectionLabel, Text } from "@/shared/ui";

import type { ReminderKind } from "../model/reminderStores";
import { useReminders } from "../model/useReminders";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen(): ReactNode {
  const reminders = useReminders();

  function renderRow(kind: ReminderKind): ReactNode {
    return (
      <ReminderRow
        key={kind}
        kind={kind}
        time={reminders.settings[kind].time}
        isEnabled={reminders.activeKinds.includes(kind)}
        onToggle={isEnabled => reminders.setEnabled(kind, isEnabled)}
        onChangeTime={time => reminders.setTime(kind, time)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t("reminders.title")} />}>
      {reminders.isPermissionMissing && (
        <Notice
          icon="notifications-off-outline"
          message={t("reminders.denied")}
          action={{ label: t("common.openSettings"), onPress: reminders.openSystemSettings }}
        />
      )}
      <SectionLabel label={t("reminders.weightSection")} />
      <RowGroup>{renderRow("morning")}</RowGroup>
      <Text variant="detail" color="secondaryText">
        {reminders.isSubscriber ? t("reminders.weightHint") : t("reminders.weeklyWeightHint")}
      </Text>
      <SectionLabel
        label={t("reminders.mealSection")}
        icon={reminders.isSubscriber ? undefined : "lock-closed-outline"}
      />
      <RowGroup>{MEAL_SLOTS.map(renderRow)}</RowGroup>
      <Text variant="detail" color="secondaryText">
        {reminders.isSubscriber ? t("reminders.mealHint") : t("reminders.lockedMealHint")}
      </Text>
      {reminders.openExactAlarmSettings && (
        <>
          <SectionLabel label={t("reminders.exactAlarms.section")} />
          <RowGroup>
            <ListRow
              icon="alarm-outline"
              title={t("reminders.exactAlarms.title")}
              detail={t("reminders.exactAlarms.detail")}
              onPress={reminders.openExactAlarmSettings}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
