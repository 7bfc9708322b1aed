import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/shared/services";
import { createStyleSheetHook, Icon } from "@/shared/ui";

/** Hides `children` in the app switcher. The system's protection is only a blur on iOS, so this adds an opaque view. */
export function AppSwitcherCover({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyleSheet();
  const { appLifecycle, screenPrivacy } = useServices();
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? screenPrivacy.protectScreen() : undefined), [isFocused, screenPrivacy]);

  return (
    <View style={styles.container}>
      {children}
      {lifecycleState !== "active" && (
        <View testID="app-switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
          <Icon name="lock-closed-outline" size={40} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  container: { flex: 1 },
  cover: { alignItems: "center", justifyContent: "center", backgroundColor: colors.page },
}));
