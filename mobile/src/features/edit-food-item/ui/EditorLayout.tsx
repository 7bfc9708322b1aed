import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyleSheetHook, spacing } from "@/shared/ui";

/** With larger text, a pinned footer would leave too little room to scroll. */
const MAX_PINNED_FONT_SCALE = 1.3;

interface EditorLayoutProps {
  /** As on the enclosing `Sheet`. */
  isFullHeight: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** In a full-height sheet, `children` scroll and `footer` stays in view. */
export function EditorLayout({ isFullHeight, footer, children }: EditorLayoutProps): ReactNode {
  const styles = useStyleSheet();
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  if (!isFullHeight) {
    return (
      <>
        {children}
        {footer}
      </>
    );
  }
  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
        {!isFooterPinned && footer}
      </BottomSheetScrollView>
      {isFooterPinned && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
}));
