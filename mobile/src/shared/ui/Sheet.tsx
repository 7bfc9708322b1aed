import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../i18n";
import { useServices } from "../services";
import { ContainerContext } from "./containerContext";
import { IconButton } from "./IconButton";
import { confirmDiscard, useHardwareBack } from "./navigation";
import { Text } from "./Text";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { hideToast } from "./toast";

const SHEET_CONTAINER = { isSurface: true, isSheet: true };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** A full-height sheet gives `children` no padding or scrolling: they hold a bottom-sheet list of their own. */
  isFullHeight?: boolean;
  /** Turns off closing by gesture, and makes the close and back buttons ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: "none" }): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} accessible={false} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" />;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isFullHeight = false,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyleSheet();
  const { dialogs } = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useEffect(() => modalRef.current?.present(), []);
  useHardwareBack(requestClose);

  // A toast at the top would cover the header, with its action over the close button.
  useEffect(() => {
    if (isFullHeight) hideToast();
  }, [isFullHeight]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard(dialogs))) onClose();
  }

  // The library also reports the dismissal that follows unmounting, when the caller may have opened another sheet.
  function handleDismiss(): void {
    if (modalRef.current !== null) onClose();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text role="heading" variant="subtitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondaryText">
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
      backdropComponent={hasUnsavedChanges ? InertBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <ContainerContext value={SHEET_CONTAINER}>
        {isFullHeight ? (
          <View aria-modal style={[styles.fill, { paddingBottom: insets.bottom }]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView aria-modal keyboardShouldPersistTaps="handled">
            {header}
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
          </BottomSheetScrollView>
        )}
      </ContainerContext>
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
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
