import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

const CLOSE_TIMEOUT_MS = 500;

interface SheetContainer {
  Component: ComponentType<PropsWithChildren>;
  scheduleRemoval: () => void;
}

/**
 * Creates the root view of one sheet. The library removes a sheet only when its closing animation finishes, and a
 * keyboard or layout change can cancel that animation, so `scheduleRemoval` removes it after a timeout.
 */
export function createSheetContainer(): SheetContainer {
  const isRemovedStore = createStore(() => false);

  function Container({ children }: PropsWithChildren): ReactNode {
    if (useStore(isRemovedStore)) return null;
    // VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screen.
    return (
      <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
        {children}
      </View>
    );
  }

  return {
    Component: Container,
    scheduleRemoval: () => void setTimeout(() => isRemovedStore.setState(true), CLOSE_TIMEOUT_MS),
  };
}

const styles = StyleSheet.create({ container: { pointerEvents: "box-none" } });
