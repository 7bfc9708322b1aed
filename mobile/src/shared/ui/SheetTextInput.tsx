import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Keyboard, Platform, type TextInput, type TextInputProps } from "react-native";

// The library types its ref as the component class rather than the instance.
const Input = BottomSheetTextInput as unknown as typeof TextInput;

/**
 * A sheet moves above the keyboard only for its own input component, and only on a keyboard event. Android sends none
 * when the focus moves under an open keyboard, so `autoFocus` waits until the previous keyboard has closed.
 */
export function SheetTextInput({
  autoFocus,
  ref,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocusDeferred] = useState(() => autoFocus && Platform.OS === "android" && Keyboard.isVisible());
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!isFocusDeferred) return;
    function focusInput(): void {
      subscription.remove();
      inputRef.current?.focus();
    }
    const subscription = Keyboard.addListener("keyboardDidHide", focusInput);
    if (!Keyboard.isVisible()) focusInput();
    return () => subscription.remove();
  }, [isFocusDeferred]);

  return <Input ref={inputRef} autoFocus={autoFocus && !isFocusDeferred} {...inputProps} />;
}
