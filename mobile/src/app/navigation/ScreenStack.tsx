import { Stack, useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode } from "react";

import { DoubleTapGuard, SheetHost, useColors } from "@/shared/ui";

/** Absorbs the second tap of a double tap whose first tap opened this screen, or opened or closed the one above it. */
function FocusTapGuard(): ReactNode {
  return <DoubleTapGuard key={String(useIsFocused())} isLimitedToLastTouch />;
}

// Each screen hosts its own sheets, so that a screen opened from a sheet covers it.
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <SheetHost>
      {children}
      <FocusTapGuard />
    </SheetHost>
  );
}

interface ScreenStackProps {
  /** These routes slide up in the same stack. */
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
