import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useIsOnboarded } from "@/entities/targets";
import { useIsRestoring } from "@/features/sync-cloud";
import { useCurrentUser } from "@/shared/services";

import { AccountProvider } from "../providers/AccountProvider";
import { ScreenStack } from "./ScreenStack";

function OnboardingGuard(): ReactNode {
  const isRestoring = useIsRestoring();
  const isReady = useIsOnboarded() && !isRestoring;
  return (
    <ScreenStack>
      <Stack.Protected guard={isReady}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isReady}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </ScreenStack>
  );
}

export function AccountNavigator(): ReactNode {
  const user = useCurrentUser();
  if (user === null) return null;
  return (
    <AccountProvider key={user.id} userId={user.id}>
      <OnboardingGuard />
    </AccountProvider>
  );
}
