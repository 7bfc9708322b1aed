import type { ReactNode } from "react";
import { KeyboardAvoidingView, type ViewProps } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

/** Pads its content by the height that the keyboard covers. An edge-to-edge Android window does not resize either. */
export function KeyboardSafeView(props: ViewProps): ReactNode {
  // KeyboardAvoidingView assumes that its parent starts at the top of the window.
  const { y: frameY } = useSafeAreaFrame();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frameY} {...props} />;
}
