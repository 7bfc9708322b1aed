import { memo, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useCurrentMealSlot, useSheetMealTarget } from "@/entities/food";
import { ManualFoodSheet, QuickAddSheet } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { createStyleSheetHook, getSurfaceFill, Icon, radii, spacing, Text, Touchable } from "@/shared/ui";

import { useFoodAccess } from "../model/useFoodAccess";
import { useFoodLog } from "../model/useFoodLog";
import { DockButton, MAX_DOCK_FONT_SCALE } from "./DockButton";
import { LogFoodSheet } from "./LogFoodSheet";
import { MealTargetChips } from "./MealTargetChips";
import { RelogChips } from "./RelogChips";

const MIN_FULL_LABEL_WIDTH = 385;
/** In a narrower window, relative to the text size, the search label goes below its icon. */
const MIN_INLINE_LABEL_WIDTH = 310;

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
    <FormSheet destinationKey={target.date} onAdd={item => logItemsWithUndo([item], target)} onClose={onClose}>
      <MealTargetChips target={target} onSlotChange={setSlot} />
    </FormSheet>
  );
}

/** The ways to log food to `date`. It is a screen's footer, so a growing list cannot move its controls. */
export const FoodDock = memo(function FoodDock({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyleSheet();
  const { width, fontScale } = useWindowDimensions();
  const isLabelInline = width / Math.min(fontScale, MAX_DOCK_FONT_SCALE) >= MIN_INLINE_LABEL_WIDTH;
  const slot = useCurrentMealSlot();
  const { isReadOnly, isLockShown, runWhenEditable, openScanner } = useFoodAccess();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const openSheet = (name: SheetName): void => runWhenEditable(() => setSheetName(name));
  const closeSheet = (): void => setSheetName(null);

  return (
    <View style={styles.dock}>
      {/* A slot that the user changed resets with the date and the current slot. */}
      {!isReadOnly && <RelogChips key={`${date}_${slot}`} date={date} slot={slot} />}
      <View style={styles.bar}>
        <Touchable
          aria-label={t("food.actions.search")}
          onPress={() => openSheet("search")}
          style={[styles.searchButton, isLabelInline && styles.inlineSearchButton]}
        >
          <Icon name={isLockShown ? "lock-closed-outline" : "search"} color="secondaryText" />
          <Text
            variant={isLabelInline ? "detail" : "caption"}
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DOCK_FONT_SCALE}
            style={styles.searchLabel}
          >
            {width / fontScale < MIN_FULL_LABEL_WIDTH ? t("food.actions.searchShort") : t("food.actions.search")}
          </Text>
        </Touchable>
        <DockButton
          icon="chatbubble-ellipses-outline"
          caption={t("foodLog.dock.describe")}
          accessibilityLabel={t("foodLog.dock.describeLabel")}
          onPress={() => openScanner("mealScan", { date, slot }, "")}
        />
        <DockButton
          icon="barcode-outline"
          caption={t("foodLog.dock.barcode")}
          accessibilityLabel={t("food.actions.scanBarcode")}
          onPress={() => openScanner("barcode", { date, slot })}
        />
        <DockButton
          icon="flash-outline"
          caption={t("foodLog.dock.quick")}
          accessibilityLabel={t("food.actions.quickAdd")}
          onPress={() => openSheet("quickAdd")}
        />
        <DockButton
          icon="create-outline"
          caption={t("foodLog.dock.manual")}
          accessibilityLabel={t("food.actions.manualEntry")}
          onPress={() => openSheet("manualEntry")}
        />
      </View>
      {sheetName === "search" && <LogFoodSheet date={date} onClose={closeSheet} />}
      {sheetName === "quickAdd" && <LogFormSheet FormSheet={QuickAddSheet} date={date} onClose={closeSheet} />}
      {sheetName === "manualEntry" && <LogFormSheet FormSheet={ManualFoodSheet} date={date} onClose={closeSheet} />}
    </View>
  );
});

const useStyleSheet = createStyleSheetHook(colors => ({
  dock: { gap: 6 },
  bar: {
    flexDirection: "row",
    minHeight: 48,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    ...getSurfaceFill(colors),
  },
  searchButton: {
    flex: 1,
    alignItems: "center",
    marginRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.raised,
  },
  inlineSearchButton: { flexDirection: "row", justifyContent: "flex-start", gap: 6, paddingLeft: spacing.md },
  searchLabel: { flexShrink: 1 },
}));
