import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

interface SheetContainer {
  Component: ComponentType<PropsWithChildren>;
  unmountSheet: () => void;
}

/** Creates the root view of one sheet, which the portal keeps mounted during the closing animation. */
export function createSheetContainer(): SheetContainer {
  const isUnmountedStore = createStore(() => false);

  function Container({ children }: PropsWithChildren): ReactNode {
    if (useStore(isUnmountedStore)) return null;
    // VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screen.
    return (
      <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
        {children}
      </View>
    );
  }

  return { Component: Container, unmountSheet: () => isUnmountedStore.setState(true) };
}

const styles = StyleSheet.create({ container: { pointerEvents: "box-none" } });
