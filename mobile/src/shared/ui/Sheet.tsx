import { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetModal } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../i18n";
import { useUnsavedInputRegistration } from "../lib/unsavedInput";
import { useServices } from "../services";
import { ContainerContext } from "./containerContext";
import { createSheetContainer } from "./createSheetContainer";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { confirmDiscard, useHardwareBack } from "./navigation";
import { SheetClosedListener } from "./SheetClosedListener";
import { SheetTransitionContext } from "./SheetHost";
import { Text } from "./Text";
import { ColorSchemeContext, createStyleSheetHook } from "./theme/colorSchemeContext";
import { MAX_FIXED_FONT_SCALE, radii, spacing } from "./theme/measures";
import { hideToast, useToastOutlet } from "./toast";

const SHEET_CONTAINER = { background: "surface", isSheet: true } as const;
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
/** 90% closed. At -1, an invisible backdrop would absorb taps until the closing spring settles. */
const BACKDROP_HIDDEN_INDEX = -0.9;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** A full-height sheet gives `children` no padding or scrolling: they hold a bottom-sheet list of their own. */
  isFullHeight?: boolean;
  /** Turns off closing by gesture, and makes the close and back buttons ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: "none" }): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={BACKDROP_HIDDEN_INDEX}
      opacity={0.6}
      accessible={false}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" />;
}

/**
 * A bottom sheet that is open while it is mounted. `children` reach it through a portal one commit late, so the value
 * of a text field must be state inside them: a late value resets the native text and cursor at each keystroke.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  isFullHeight = false,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyleSheet();
  const { dialogs } = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isDismissedRef = useRef(false);
  const reportTransition = use(SheetTransitionContext);
  const [container] = useState(createSheetContainer);
  // The portal renders `children` outside any provider between the screen and this component.
  const scheme = use(ColorSchemeContext);
  const toast = useToastOutlet();
  useHardwareBack(requestClose);
  useUnsavedInputRegistration(hasUnsavedChanges);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    reportTransition();
    return () => {
      // dismiss() forces the closing animation, which the keyboard event would otherwise cancel.
      modal?.dismiss();
      Keyboard.dismiss();
      if (!isDismissedRef.current) reportTransition();
    };
  }, [reportTransition]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard(dialogs))) onClose();
  }

  // The library also reports the dismissal that follows unmounting, when the caller may have opened another sheet.
  function handleDismiss(): void {
    isDismissedRef.current = true;
    if (modalRef.current !== null) onClose();
  }

  // A tap on the backdrop closes the sheet before this component unmounts.
  function handleAnimate(_fromIndex: number, toIndex: number): void {
    if (toIndex < 0) reportTransition();
  }

  function handleClosed(): void {
    if (modalRef.current === null) container.unmountSheet();
  }

  const header = (
    <View style={styles.header}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.fill}>
        <Text role="heading" variant="subtitle" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label={t("common.close")} color="secondaryText" onPress={requestClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBehavior={isFullHeight ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!hasUnsavedChanges}
      containerComponent={container.Component}
      backdropComponent={hasUnsavedChanges ? InertBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      onAnimate={handleAnimate}
      onDismiss={handleDismiss}
    >
      <SheetClosedListener onClosed={handleClosed} />
      <ColorSchemeContext value={scheme}>
        <ContainerContext value={SHEET_CONTAINER}>
          {isFullHeight ? (
            <View onAccessibilityEscape={requestClose} style={[styles.fill, { paddingBottom: insets.bottom }]}>
              {toast}
              {header}
              {children}
            </View>
          ) : (
            <FormScrollView onAccessibilityEscape={requestClose} stickyHeaderIndices={[0]}>
              <View style={styles.toastArea}>{toast}</View>
              {header}
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
            </FormScrollView>
          )}
        </ContainerContext>
      </ColorSchemeContext>
    </BottomSheetModal>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.card },
  handleIndicator: { width: 36, backgroundColor: colors.secondaryText, opacity: 0.5 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
  },
  toastArea: { backgroundColor: colors.surface },
  leading: { marginRight: spacing.md },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
