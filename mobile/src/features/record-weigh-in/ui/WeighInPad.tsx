import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Button, DateChip, IconButton, Screen, ScreenHeader, spacing, Text } from "@/shared/ui";

import { useWeighInPad } from "../model/useWeighInPad";
import { Keypad } from "./Keypad";

export function WeighInPad({ editedDate }: { editedDate: CalendarDate | null }): ReactNode {
  const pad = useWeighInPad(editedDate);
  const isEditing = editedDate !== null;
  const value = pad.text || "0";
  const isToday = pad.date === useCurrentDate();
  const dateLabel = isToday ? t("weight.pad.today", { date: formatDate(pad.date, "d MMMM") }) : undefined;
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
            <View
              accessible
              aria-live="polite"
              aria-label={t("weight.pad.value", { value, unit: pad.unit })}
              style={styles.figure}
            >
              <Text
                variant="largeFigure"
                color={pad.text ? "text" : "secondaryText"}
                maxFontSizeMultiplier={1}
                style={styles.value}
              >
                {value}
              </Text>
              <Text variant="title" weight="medium" color="secondaryText">
                {pad.unit}
              </Text>
            </View>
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
        <Keypad onPressKey={pad.pressKey} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  display: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly" },
  figure: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: spacing.xs },
  value: { fontSize: 76, lineHeight: 88 },
  message: { minHeight: 44, paddingTop: spacing.xs },
});
