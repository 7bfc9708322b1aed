import { createContext, type ReactNode, type RefObject, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

interface TouchPosition {
  pageX: number;
  pageY: number;
}

export const LastTouchContext = createContext<RefObject<TouchPosition | null>>({ current: null });

/** Records where the last touch on `children` started, without becoming its responder. */
export function LastTouchProvider({ children }: { children: ReactNode }): ReactNode {
  const lastTouchRef = useRef<TouchPosition>(null);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    lastTouchRef.current = { pageX, pageY };
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={recordTouch}>
      <LastTouchContext value={lastTouchRef}>{children}</LastTouchContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
