import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useColors } from "@/shared/ui";

// Each screen hosts its own sheets, so that a screen opened from a sheet covers it.
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}

interface ScreenStackProps {
  /** These routes slide up in the same stack: a native modal would cover toasts on iOS. */
  modalRouteNames?: string[];
  children?: ReactNode;
}

export function ScreenStack({ modalRouteNames = [], children }: ScreenStackProps): ReactNode {
  const colors = useColors();
  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
        ...(modalRouteNames.includes(route.name) && {
          animation: "slide_from_bottom",
          animationDuration: 300,
          gestureEnabled: false,
        }),
      })}
    >
      {children}
    </Stack>
  );
}
