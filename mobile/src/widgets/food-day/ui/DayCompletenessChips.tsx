import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { createDayMarkStore, useDayMark } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { Chip, SectionLabel, Text, useRunSave, WrapRow } from "@/shared/ui";

const OPTIONS = [
  { name: "automatic", isComplete: undefined },
  { name: "complete", isComplete: true },
  { name: "incomplete", isComplete: false },
] as const;

/** Marks `date` as complete or incomplete, or removes its mark. */
export function DayCompletenessChips({ date }: { date: CalendarDate }): ReactNode {
  const store = useAccountStores().getStore(createDayMarkStore);
  const mark = useDayMark(date);
  const runSave = useRunSave();

  function saveMark(isComplete: boolean | undefined): void {
    if (isComplete !== undefined) store.getState().saveItems([{ date, isComplete }]);
    else if (mark) store.getState().deleteItems([mark]);
  }

  return (
    <>
      <SectionLabel label={t("foodDay.completeness.title")} />
      <WrapRow role="radiogroup" aria-label={t("foodDay.completeness.title")}>
        {OPTIONS.map(({ name, isComplete }) => (
          <Chip
            key={name}
            label={t(`foodDay.completeness.${name}`)}
            isSelected={isComplete === mark?.isComplete}
            onPress={() => runSave(() => saveMark(isComplete))}
            style={styles.chip}
          />
        ))}
      </WrapRow>
      <Text variant="detail" color="secondaryText">
        {t("foodDay.completeness.explanation")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
