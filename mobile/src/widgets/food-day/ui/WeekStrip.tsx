import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { getLastLoggableDate } from "@/entities/food";
import { addDays, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { MIN_TOUCH_SIZE, spacing } from "@/shared/ui";

import { DayCell, type DaySelectionProps } from "./DayCell";

const PAN_ACTIVATION_DISTANCE = 12;
const WEEK_CHANGE_DISTANCE = 48;
const FADE_DISTANCE = 240;

/** The week of the selected date. A swipe selects the same weekday in the previous or next week. */
export function WeekStrip({ selectedDate, currentDate, onSelect }: DaySelectionProps): ReactNode {
  const dates = listIsoWeekDates(selectedDate);
  const isLastWeek = dates.includes(getLastLoggableDate(currentDate));
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offsetX.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offsetX.get() }],
  }));

  const panGesture = Gesture.Pan()
    .withTestId("week-strip")
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }) => {
      const isForward = translationX < 0;
      if (Math.abs(translationX) >= WEEK_CHANGE_DISTANCE && !(isForward && isLastWeek)) {
        onSelect(addDays(selectedDate, isForward ? 7 : -7));
        // The new week enters from the opposite side.
        offsetX.set(isForward ? FADE_DISTANCE : -FADE_DISTANCE);
      }
      offsetX.set(withTiming(0, { duration: 250 }));
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.week, animatedStyle]}>
          {dates.map(date => (
            <View key={date} style={styles.column}>
              <DayCell
                date={date}
                isSelected={date === selectedDate}
                currentDate={currentDate}
                onSelect={onSelect}
                hasWeekday
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", paddingBottom: spacing.xs },
  week: { flexDirection: "row", justifyContent: "center", paddingHorizontal: spacing.sm },
  column: { flex: 1, minWidth: MIN_TOUCH_SIZE },
});
