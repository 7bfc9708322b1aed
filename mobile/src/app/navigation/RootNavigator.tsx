import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useCurrentUser } from "@/shared/services";
import { ToastHost } from "@/shared/ui";

import { AppearanceProvider } from "../providers/AppearanceProvider";
import { CrashBoundary } from "../providers/CrashBoundary";
import { QueryProvider } from "../providers/QueryProvider";
import { ScreenStack } from "./ScreenStack";
import { useClearDeviceOnSignOut } from "./useClearDeviceOnSignOut";

export function RootNavigator(): ReactNode {
  const user = useCurrentUser();
  useClearDeviceOnSignOut();
  useEffect(() => hideSplashScreen(), []);
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <CrashBoundary>
          <QueryProvider>
            <ScreenStack>
              <Stack.Protected guard={user !== null}>
                <Stack.Screen name="(account)" />
              </Stack.Protected>
              <Stack.Protected guard={user === null}>
                <Stack.Screen name="sign-in" />
              </Stack.Protected>
            </ScreenStack>
          </QueryProvider>
        </CrashBoundary>
        <ToastHost key={user?.id} />
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
