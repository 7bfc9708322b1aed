import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "./FormScrollView";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { spacing } from "./theme/measures";
import { ToastOutlet } from "./toast";

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. A tab ignores the keyboard: its text fields belong in sheets. */
  isTab?: boolean;
  /** Pass false when `children` holds its own list. The content then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isTab = false, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // An overflow within the bottom padding hides no content.
  const hasOverflow = contentHeight - viewportHeight > spacing.lg;
  const hasDivider = isTab || (hasOverflow && Boolean(footer));
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isTab} keyboardVerticalOffset={frame.y} style={styles.fill}>
        {header}
        {isScrollable ? (
          <FormScrollView
            footerHeight={footerHeight}
            contentContainerStyle={styles.content}
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <View style={[styles.divider, !hasDivider && styles.hidden]} />
          <ToastOutlet />
          {footer ? <View style={[styles.footer, isTab && styles.tabFooter]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tabFooter: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  divider: { height: 1, backgroundColor: colors.line },
  hidden: { opacity: 0 },
}));
