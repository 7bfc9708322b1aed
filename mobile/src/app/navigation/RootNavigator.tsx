import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { startDeletedAccountCleanup } from "@/features/delete-account";
import { useCurrentUser, useServices } from "@/shared/services";
import { hideToast, LastTouchProvider, ToastActionTapGuard } from "@/shared/ui";

import { AppearanceProvider } from "../providers/AppearanceProvider";
import { CrashBoundary } from "../providers/CrashBoundary";
import { QueryProvider } from "../providers/QueryProvider";
import { ScreenStack } from "./ScreenStack";
import { useClearDeviceOnSignOut } from "./useClearDeviceOnSignOut";

export function RootNavigator(): ReactNode {
  const services = useServices();
  const user = useCurrentUser();
  useClearDeviceOnSignOut();
  useEffect(() => startDeletedAccountCleanup(services, user?.id), [services, user?.id]);
  useEffect(() => hideSplashScreen(), []);
  // A toast and its action belong to one account.
  useLayoutEffect(() => hideToast(), [user?.id]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <AppearanceProvider>
          <CrashBoundary>
            <QueryProvider>
              <LastTouchProvider>
                <ScreenStack>
                  <Stack.Protected guard={user !== null}>
                    <Stack.Screen name="(account)" />
                  </Stack.Protected>
                  <Stack.Protected guard={user === null}>
                    <Stack.Screen name="sign-in" />
                  </Stack.Protected>
                </ScreenStack>
                <ToastActionTapGuard />
              </LastTouchProvider>
            </QueryProvider>
          </CrashBoundary>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
