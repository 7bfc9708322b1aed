import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import Toast from "react-native-toast-message";
import { createStore, useStore } from "zustand";

import { t } from "../i18n";
import { TransitionTapGuard } from "./DoubleTapGuard";
import { ColorSchemeContext } from "./theme/colorSchemeContext";
import { type ToastContent, ToastMessage } from "./ToastMessage";

/** A toast this recent reports the action that changed the screen, so it moves to the next outlet instead of closing. */
const OUTLET_CHANGE_TIMEOUT_MS = 250;

interface IdentifiedToast extends ToastContent {
  id: number;
}

interface ToastState {
  toast: IdentifiedToast | null;
  /** The outlets of the focused screen and its sheets. The highest id is the topmost. */
  outletIds: number[];
  /** The id of the last toast whose action was pressed. */
  pressedToastId: number | null;
}

const toastStore = createStore<ToastState>(() => ({ toast: null, outletIds: [], pressedToastId: null }));
let lastId = 0;

function createId(): number {
  return ++lastId;
}

export function showToast(content: ToastContent): void {
  toastStore.setState({ toast: { ...content, id: createId() } });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: t("common.undo"), onPress: onUndo } });
}

/** Reserves the height of the library's absolutely positioned toast. */
function VisibleToast({ toast }: { toast: IdentifiedToast }): ReactNode {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const closeToast = (): void => {
      if (toastStore.getState().toast === toast) hideToast();
    };
    Toast.show({ type: "message", visibilityTime: toast.action || toast.isError ? 6000 : 3000, onHide: closeToast });
    let isRecent = true;
    const timeoutId = setTimeout(() => (isRecent = false), OUTLET_CHANGE_TIMEOUT_MS);
    return () => {
      clearTimeout(timeoutId);
      if (!isRecent) closeToast();
    };
  }, [toast]);

  const renderMessage = (): ReactNode => (
    <ColorSchemeContext value="dark">
      <ToastMessage
        {...toast}
        onClose={() => toastStore.setState({ toast: null, pressedToastId: toast.id })}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      />
    </ColorSchemeContext>
  );
  return (
    <View testID="toast" style={{ height, overflow: "hidden" }}>
      <Toast config={{ message: renderMessage }} position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
}

/**
 * Returns the current toast while the caller is the topmost screen or sheet. The toast takes its own space in the
 * caller's layout, so that it covers no control, and closes when another screen or sheet becomes the topmost.
 */
export function useToastOutlet(): ReactNode {
  const [outletId] = useState(createId);
  const isFocused = useIsFocused();
  const toast = useStore(toastStore, state => (Math.max(...state.outletIds) === outletId ? state.toast : null));

  useLayoutEffect(() => {
    if (!isFocused) return;
    toastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => toastStore.setState(({ outletIds }) => ({ outletIds: outletIds.filter(id => id !== outletId) }));
  }, [isFocused, outletId]);

  return toast && <VisibleToast key={toast.id} toast={toast} />;
}

export function ToastOutlet(): ReactNode {
  return useToastOutlet();
}

/** Absorbs the second tap of a double tap on a toast's action, because other controls move into the toast's space. */
export function ToastActionTapGuard(): ReactNode {
  const pressedToastId = useStore(toastStore, state => state.pressedToastId);
  return <TransitionTapGuard isLimitedToLastTouch contentKey={String(pressedToastId)} />;
}
