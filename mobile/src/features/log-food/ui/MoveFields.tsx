import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getLastLoggableDate, type MealTarget } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { DateChip, DoubleTapGuard, spacing } from "@/shared/ui";

import { SlotChips } from "./SlotChips";

interface MoveFieldsProps {
  target: MealTarget;
  onChange: (target: MealTarget) => void;
}

export function MoveFields({ target, onChange }: MoveFieldsProps): ReactNode {
  const currentDate = useCurrentDate();
  return (
    <View style={styles.fields}>
      <SlotChips slot={target.slot} onChange={slot => onChange({ ...target, slot })} />
      <DateChip
        title={t("foodLog.day")}
        date={target.date}
        maximumDate={getLastLoggableDate(currentDate)}
        onChange={date => onChange({ ...target, date })}
      />
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
