import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, use, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { AppearanceContext, createAppearanceStore } from "@/entities/preferences";
import { useServices } from "@/shared/services";
import { openDeviceStorage } from "@/shared/services/openDeviceStorage";
import { ColorSchemeContext, useColors } from "@/shared/ui";

/** Colours the native views behind the screens, which are visible during transitions. */
function NavigationThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = use(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const background = useColors().page;
  const theme = useMemo(() => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }), [baseTheme, background]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [appearanceStore] = useState(() => createAppearanceStore(openDeviceStorage(services)));
  const appearance = useStore(appearanceStore, state => state.value);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : appearance;
  useEffect(() => services.systemAppearance.setColorScheme(appearance), [services, appearance]);

  return (
    <AppearanceContext value={appearanceStore}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <NavigationThemeProvider>{children}</NavigationThemeProvider>
      </ColorSchemeContext>
    </AppearanceContext>
  );
}
