import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useReducer } from "react";

import { TransitionTapGuard } from "./DoubleTapGuard";

/** A sheet calls the value when it starts to open or to close. */
export const SheetTransitionContext = createContext<() => void>(() => undefined);

/** Presents the sheets of `children`, and absorbs the second tap of a double tap whose first tap opened or closed one. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [transitionCount, reportTransition] = useReducer((count: number) => count + 1, 0);
  return (
    <SheetTransitionContext value={reportTransition}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <TransitionTapGuard isLimitedToLastTouch contentKey={String(transitionCount)} />
    </SheetTransitionContext>
  );
}
