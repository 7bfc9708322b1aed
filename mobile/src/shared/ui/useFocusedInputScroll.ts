import { type RefObject, useCallback, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, TextInput, type View } from "react-native";

/** Leaves room for the error below a field. */
const BOTTOM_MARGIN = 40;

interface FocusedInputScrollProps {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
  onLayout: () => void;
}

function scrollToFocusedInput(scrollView: ScrollView, contentView: View): void {
  const input = TextInput.State.currentlyFocusedInput();
  // measureLayout does not call back for an input outside contentView.
  input?.measureLayout(contentView, (_x, offsetY, _width, inputHeight) => {
    input.measureInWindow((_x, inputY) => {
      scrollView.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        const maxInputY = Math.max(viewportHeight - inputHeight - BOTTOM_MARGIN, 0);
        if (inputY - viewportY > maxInputY) scrollView.scrollTo({ y: offsetY - maxInputY });
      });
    });
  });
}

/** Returns the props with which a scroll view keeps its focused input visible when the keyboard shrinks it. */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentViewRef = useRef<View>(null);

  const updateOffset = useCallback(() => {
    if (Keyboard.isVisible() && scrollViewRef.current && contentViewRef.current) {
      scrollToFocusedInput(scrollViewRef.current, contentViewRef.current);
    }
  }, []);

  // The layout changes before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", updateOffset);
    return () => subscription.remove();
  }, [updateOffset]);

  return { ref: scrollViewRef, innerViewRef: contentViewRef as RefObject<View>, onLayout: updateOffset };
}
