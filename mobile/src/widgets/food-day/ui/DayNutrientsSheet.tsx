import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatGrams } from "@/entities/food";
import { NutrientList } from "@/entities/food/ui";
import { createFiberTargetStore, FIBER_TARGET_RANGE_G, type FiberTarget, useFiberTarget } from "@/entities/targets";
import { useDayProgress } from "@/features/log-food";
import { useAccountStores } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { IconButton, ListRow, RowGroup, Sheet, spacing, SwitchRow, Text, useRunSave } from "@/shared/ui";

function FiberTargetRows(): ReactNode {
  const store = useAccountStores().getStore(createFiberTargetStore);
  const { isEnabled, fiberG } = useFiberTarget();
  const runSave = useRunSave();
  const saveTarget = (target: FiberTarget): boolean => runSave(() => store.getState().saveItems([target]));

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="accentText"
        label={t("foodDay.fiber.decrease")}
        isDisabled={fiberG <= FIBER_TARGET_RANGE_G.min}
        onPress={() => saveTarget({ isEnabled: true, fiberG: fiberG - 1 })}
      />
      <Text aria-live="polite" weight="semibold" align="center" style={styles.amount}>
        {formatGrams(fiberG)}
      </Text>
      <IconButton
        icon="add"
        color="accentText"
        label={t("foodDay.fiber.increase")}
        isDisabled={fiberG >= FIBER_TARGET_RANGE_G.max}
        onPress={() => saveTarget({ isEnabled: true, fiberG: fiberG + 1 })}
      />
    </View>
  );
  return (
    <RowGroup>
      <SwitchRow
        title={t("foodDay.fiber.showBar")}
        isOn={isEnabled}
        onChange={isOn => saveTarget({ isEnabled: isOn, fiberG })}
      />
      <ListRow title={t("foodDay.fiber.target")} trailing={stepper} />
    </RowGroup>
  );
}

/** Every nutrient total of a day, and the setting of the fibre bar. */
export function DayNutrientsSheet({ date, onClose }: { date: CalendarDate; onClose: () => void }): ReactNode {
  const { totals, energyUnit } = useDayProgress(date);
  return (
    <Sheet title={t("foodDay.nutrients")} subtitle={formatDate(date, "weekdayDayMonth")} onClose={onClose}>
      <NutrientList totals={totals} energyUnit={energyUnit} />
      <FiberTargetRows />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginVertical: -spacing.sm, marginRight: -spacing.sm },
  amount: { minWidth: 44, fontVariant: ["tabular-nums"] },
});
