import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { createDayDigestStore, createFoodEntryStore } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import { Screen, ScreenHeader, spacing, Text, useColors } from "@/shared/ui";

import { EXPENDITURE_WINDOW_DAY_COUNT } from "../model/estimateExpenditure";

/** A render can read this many uncached months without a noticeable delay. */
const MAX_BLOCKING_MONTH_COUNT = 2;

/** Shows a loading screen instead of `children` while it caches the digests of `useEnergyHistory`, month by month. */
export function HistoryGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  const date = useCurrentDate();
  const stores = useAccountStores();
  const logStore = stores.getStore(createFoodEntryStore);
  const { listUncachedMonthKeys, readMonth } = stores.getStore(createDayDigestStore);
  const [pendingMonthKeys, setPendingMonthKeys] = useState(() => {
    const startDate = addDays(date, -EXPENDITURE_WINDOW_DAY_COUNT);
    return listUncachedMonthKeys(logStore.getState(), startDate, date).slice(MAX_BLOCKING_MONTH_COUNT);
  });

  useEffect(() => {
    const [monthKey, ...remainingKeys] = pendingMonthKeys;
    if (monthKey === undefined) return undefined;
    const timeoutId = setTimeout(() => {
      readMonth(logStore.getState(), monthKey);
      setPendingMonthKeys(remainingKeys);
    }, 0);
    return () => clearTimeout(timeoutId);
  }, [pendingMonthKeys, readMonth, logStore]);

  if (pendingMonthKeys.length === 0) return children;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
        <Text color="secondaryText">{t("insights.loading")}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.xl },
});
