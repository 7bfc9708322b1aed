import { createContext, type ReactNode, useCallback, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

interface TouchPosition {
  pageX: number;
  pageY: number;
}

/** The function returns null before the first touch. */
export const LastTouchContext = createContext<() => TouchPosition | null>(() => null);

/** Records where the last touch on `children` started, without becoming its responder. */
export function LastTouchProvider({ children }: { children: ReactNode }): ReactNode {
  const lastTouchRef = useRef<TouchPosition>(null);
  const getLastTouch = useCallback(() => lastTouchRef.current, []);

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    lastTouchRef.current = { pageX, pageY };
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={recordTouch}>
      <LastTouchContext value={getLastTouch}>{children}</LastTouchContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
