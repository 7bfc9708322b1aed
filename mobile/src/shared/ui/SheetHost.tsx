import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode, useReducer } from "react";

import { TransitionTapGuard } from "./DoubleTapGuard";

/** A sheet calls the value when it starts to close. */
export const SheetClosingContext = createContext<() => void>(() => undefined);

/** Presents the sheets of `children`, and absorbs the second tap of a double tap whose first tap closed one. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [closingCount, reportClosing] = useReducer((count: number) => count + 1, 0);
  return (
    <SheetClosingContext value={reportClosing}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <TransitionTapGuard isLimitedToLastTouch contentKey={String(closingCount)} />
    </SheetClosingContext>
  );
}
