import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Briefly absorbs touches on its parent, whose controls may have appeared under the first tap of a double tap. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
