import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useRef } from "react";
import type { LayoutChangeEvent, ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from "react-native-keyboard-controller";

import { ContainerContext } from "./containerContext";

/** The distance from the caret to the bottom of a field's error message. */
const CARET_MARGIN = 56;
// The library's type for this component omits the ref that it forwards.
const SheetScrollView = BottomSheetScrollView as unknown as KeyboardAwareScrollViewProps["ScrollViewComponent"];

interface FormScrollViewProps extends ScrollViewProps {
  /** The height of the content between this view and the keyboard. */
  footerHeight?: number;
}

/** Keeps the focused input visible. Its screen or sheet already ends above the keyboard, so it adds no padding. */
export function FormScrollView({ footerHeight = 0, onLayout, ...scrollProps }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const keyboardHeight = useKeyboardState(state => state.height);
  const isKeyboardOpen = keyboardHeight > 0;

  function handleLayout(event: LayoutChangeEvent): void {
    onLayout?.(event);
    if (isKeyboardOpen) scrollViewRef.current?.assureFocusedInputVisible();
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      ScrollViewComponent={use(ContainerContext).isSheet ? SheetScrollView : undefined}
      // The default mode overwrites the animatedProps of BottomSheetScrollView.
      mode="layout"
      enabled={isKeyboardOpen}
      extraKeyboardSpace={-keyboardHeight}
      bottomOffset={footerHeight + CARET_MARGIN}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...scrollProps}
    />
  );
}
