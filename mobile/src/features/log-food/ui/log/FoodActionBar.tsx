import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useCurrentMealSlot, useSheetMealTarget } from "@/entities/food";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { createStyleSheetHook, Icon, IconButton, radii, spacing, Text, Touchable } from "@/shared/ui";

import { useFoodAccess } from "../../model/useFoodAccess";
import { useFoodLog } from "../../model/useFoodLog";
import { ManualFoodSheet } from "../ManualFoodSheet";
import { QuickAddSheet } from "../QuickAddSheet";
import { LogFoodSheet } from "./LogFoodSheet";
import { MealTargetChips } from "./MealTargetChips";

const MIN_FULL_LABEL_WIDTH = 350;

type SheetName = "search" | "quickAdd" | "manualEntry";

interface LogFormSheetProps {
  FormSheet: typeof QuickAddSheet | typeof ManualFoodSheet;
  date: CalendarDate;
  onClose: () => void;
}

function LogFormSheet({ FormSheet, date, onClose }: LogFormSheetProps): ReactNode {
  const [target, setSlot] = useSheetMealTarget({ date });
  const { logItemsWithUndo } = useFoodLog();
  return (
    <FormSheet onAdd={item => logItemsWithUndo([item], target)} onClose={onClose}>
      <MealTargetChips target={target} onSlotChange={setSlot} />
    </FormSheet>
  );
}

/** Search, barcode, quick add and manual entry, all logging to `date`. */
export function FoodActionBar({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyleSheet();
  const { width, fontScale } = useWindowDimensions();
  const slot = useCurrentMealSlot();
  const { isReadOnly, runWhenEditable, openScanner } = useFoodAccess();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const openSheet = (name: SheetName): void => runWhenEditable(() => setSheetName(name));
  const closeSheet = (): void => setSheetName(null);

  return (
    <View style={styles.bar}>
      <Touchable aria-label={t("food.actions.search")} onPress={() => openSheet("search")} style={styles.searchButton}>
        <Icon name={isReadOnly ? "lock-closed-outline" : "search"} color="secondaryText" />
        <Text color="secondaryText" numberOfLines={1} style={styles.searchLabel}>
          {width / fontScale < MIN_FULL_LABEL_WIDTH ? t("food.actions.searchShort") : t("food.actions.search")}
        </Text>
      </Touchable>
      <IconButton
        isFilled
        icon="barcode-outline"
        label={t("food.actions.scanBarcode")}
        onPress={() => openScanner("barcode", { date, slot })}
      />
      <IconButton
        isFilled
        icon="flash-outline"
        label={t("food.actions.quickAdd")}
        onPress={() => openSheet("quickAdd")}
      />
      <IconButton
        isFilled
        icon="create-outline"
        label={t("food.actions.manualEntry")}
        onPress={() => openSheet("manualEntry")}
      />
      {sheetName === "search" && <LogFoodSheet date={date} onClose={closeSheet} />}
      {sheetName === "quickAdd" && <LogFormSheet FormSheet={QuickAddSheet} date={date} onClose={closeSheet} />}
      {sheetName === "manualEntry" && <LogFormSheet FormSheet={ManualFoodSheet} date={date} onClose={closeSheet} />}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  bar: { flexDirection: "row", gap: spacing.sm },
  searchButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  searchLabel: { flex: 1 },
}));
