import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardSafeView } from "./KeyboardSafeView";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { spacing } from "./theme/measures";
import { useFocusedInputScroll } from "./useFocusedInputScroll";

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** Pass false when `children` holds its own list. The content then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isTab = false, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardSafeView style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, isTab && styles.tabFooter]}>{footer}</View> : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tabFooter: { paddingTop: spacing.sm, paddingBottom: spacing.xs, borderTopWidth: 1, borderTopColor: colors.raised },
}));
