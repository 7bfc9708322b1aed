import { type ReactNode, use, useEffect, useRef, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { LastTouchContext } from "./LastTouchProvider";

const DOUBLE_TAP_TIMEOUT_MS = 500;
/** The largest distance, in points along either axis, between the two taps of a double tap. */
const DOUBLE_TAP_SLOP = 44;

interface DoubleTapGuardProps {
  /** Covers only the area around the last touch, and nothing before the first, so other controls accept a tap at once. */
  isLimitedToLastTouch?: boolean;
}

function getSlopArea(x: number, y: number): ViewStyle {
  const size = 2 * DOUBLE_TAP_SLOP;
  return { position: "absolute", left: x - DOUBLE_TAP_SLOP, top: y - DOUBLE_TAP_SLOP, width: size, height: size };
}

/** Briefly absorbs touches on its parent, whose controls may have appeared under the first tap of a double tap. */
export function DoubleTapGuard({ isLimitedToLastTouch = false }: DoubleTapGuardProps): ReactNode {
  const getLastTouch = use(LastTouchContext);
  const viewRef = useRef<View>(null);
  const [isActive, setIsActive] = useState(() => !isLimitedToLastTouch || getLastTouch() !== null);
  const [area, setArea] = useState<ViewStyle>(StyleSheet.absoluteFill);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  useEffect(() => {
    const touch = getLastTouch();
    if (!isLimitedToLastTouch || touch === null) return;
    viewRef.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      setArea(getSlopArea(touch.pageX - pageX, touch.pageY - pageY)),
    );
  }, [isLimitedToLastTouch, getLastTouch]);
  return isActive && <View ref={viewRef} testID="double-tap-guard" collapsable={false} style={area} />;
}

/** Renders a `DoubleTapGuard` after each change of `contentKey`, and none for its initial value. */
export function TransitionTapGuard({
  contentKey,
  ...guardProps
}: DoubleTapGuardProps & { contentKey: string | boolean }): ReactNode {
  const [initialKey] = useState(contentKey);
  const [hasChanged, setHasChanged] = useState(false);
  if (contentKey !== initialKey && !hasChanged) setHasChanged(true);
  return hasChanged && <DoubleTapGuard key={String(contentKey)} {...guardProps} />;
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
