import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { AppearanceContext, createAppearanceStore } from "@/entities/preferences";
import { useServices } from "@/shared/services";
import { ColorSchemeContext } from "@/shared/ui";

import { openDeviceStorage } from "../openDeviceStorage";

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
        {children}
      </ColorSchemeContext>
    </AppearanceContext>
  );
}
