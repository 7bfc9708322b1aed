import { useBottomSheet } from "@gorhom/bottom-sheet";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const CLOSED_INDEX = -1;

/**
 * Calls `onClosed` when the enclosing sheet reaches its closed position. A keyboard or layout change can cancel the
 * closing animation; the library then moves the sheet to that position, but neither unmounts it nor calls `onDismiss`.
 */
export function SheetClosedListener({ onClosed }: { onClosed: () => void }): null {
  const { animatedIndex } = useBottomSheet();
  useAnimatedReaction(
    () => animatedIndex.get() === CLOSED_INDEX,
    (isClosed, wasClosed) => {
      if (isClosed && wasClosed === false) scheduleOnRN(onClosed);
    },
  );
  return null;
}
