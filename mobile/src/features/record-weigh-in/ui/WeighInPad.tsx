import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Button, DateChip, IconButton, Screen, ScreenHeader, spacing, Text, useErrorAnnouncement } from "@/shared/ui";

import { useWeighInPad } from "../model/useWeighInPad";
import { Keypad } from "./Keypad";
import { PadFigure } from "./PadFigure";

export function WeighInPad({ editedDate }: { editedDate: CalendarDate | null }): ReactNode {
  const pad = useWeighInPad(editedDate);
  useErrorAnnouncement(pad.error);
  const isEditing = editedDate !== null;
  const isToday = pad.date === useCurrentDate();
  const dateLabel = isToday ? t("weight.pad.today", { date: formatDate(pad.date, "dayMonth") }) : undefined;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          isModal
          title={isEditing ? t("weight.pad.editTitle") : t("weight.weighIn")}
          trailing={
            isEditing && (
              <IconButton icon="trash-outline" label={t("weight.pad.deleteWeighIn")} onPress={pad.deleteEntry} />
            )
          }
        />
      }
      footer={<Button label={t("common.save")} onPress={pad.submitEntry} />}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.display}>
          <DateChip title={t("weight.pad.date")} label={dateLabel} date={pad.date} onChange={pad.selectDate} />
          <View>
            <PadFigure input={pad.input} unit={pad.unit} />
            <Text
              role={pad.error ? "alert" : undefined}
              aria-live="polite"
              variant="detail"
              color={pad.error ? "error" : "secondaryText"}
              align="center"
              style={styles.message}
            >
              {pad.error ?? pad.hint}
            </Text>
          </View>
        </View>
        <Keypad isTypingStone={pad.unit === "st" && pad.input.minor === undefined} onPressKey={pad.pressKey} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  display: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly" },
  message: { minHeight: 44, paddingTop: spacing.xs },
});
