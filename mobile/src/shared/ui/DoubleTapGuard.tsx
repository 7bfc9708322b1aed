import { type ReactNode, useEffect, useRef, useState } from "react";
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

/** Renders a `DoubleTapGuard` after each change of `contentKey`, and none for its initial value. */
export function TransitionTapGuard({ contentKey }: { contentKey: string | boolean }): ReactNode {
  const [initialKey] = useState(contentKey);
  const [hasChanged, setHasChanged] = useState(false);
  if (contentKey !== initialKey && !hasChanged) setHasChanged(true);
  return hasChanged && <DoubleTapGuard key={String(contentKey)} />;
}

/**
 * Returns a function that runs `action` unless one with the same `controlKey` has just returned true. It suits controls
 * that stay in position, whose neighbours must accept a tap at once.
 */
export function useDoubleTapFilter(): (controlKey: string, action: () => boolean) => void {
  const recentKeysRef = useRef(new Set<string>());
  return (controlKey, action) => {
    const recentKeys = recentKeysRef.current;
    if (recentKeys.has(controlKey) || !action()) return;
    recentKeys.add(controlKey);
    setTimeout(() => recentKeys.delete(controlKey), DOUBLE_TAP_TIMEOUT_MS);
  };
}
