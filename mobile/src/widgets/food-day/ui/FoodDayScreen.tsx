import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MEAL_SLOTS, useFoodEntries, useSelectedFoodDate } from "@/entities/food";
import { FoodDock, ReadOnlyNotice, useFoodAccess } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, spacing } from "@/shared/ui";

import { DaySummary } from "./DaySummary";
import { FoodDayHeader } from "./FoodDayHeader";
import { FoodDaySheet, type SheetRequest } from "./FoodDaySheet";
import { ImportOffer } from "./ImportOffer";
import { MealSection } from "./MealSection";

export function FoodDayScreen(): ReactNode {
  const [date, selectDate] = useSelectedFoodDate();
  const entries = useFoodEntries(date);
  const { isReadOnly, isLockShown, runWhenEditable } = useFoodAccess();
  const isInvitationShown = isLockShown && entries.length === 0;
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);

  return (
    <>
      <Screen
        isTab
        header={<FoodDayHeader date={date} onSelectDate={selectDate} onOpenSheet={setSheetRequest} />}
        footer={<FoodDock date={date} />}
      >
        <DaySummary date={date} onOpenSheet={setSheetRequest} />
        {!isInvitationShown && <ReadOnlyNotice />}
        {isInvitationShown && (
          <EmptyState
            icon="lock-closed-outline"
            title={t("foodLog.locked.title")}
            message={t("foodLog.locked.invitation")}
          >
            <Button label={t("food.actions.seePlans")} onPress={runWhenEditable} />
          </EmptyState>
        )}
        <View style={styles.meals}>
          {MEAL_SLOTS.map(slot => (
            <MealSection key={slot} date={date} slot={slot} isReadOnly={isReadOnly} onOpenSheet={setSheetRequest} />
          ))}
        </View>
        <ImportOffer />
      </Screen>
      {sheetRequest && <FoodDaySheet request={sheetRequest} onClose={() => setSheetRequest(null)} />}
    </>
  );
}

// The first meal's header is the space below the summary.
const styles = StyleSheet.create({ meals: { marginTop: -spacing.md } });
