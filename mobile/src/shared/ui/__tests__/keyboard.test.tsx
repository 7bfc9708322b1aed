import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { act, render, renderHook, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createRef } from "react";
import { DeviceEventEmitter, Keyboard, Platform, TextInput } from "react-native";

import { createTestServices } from "../../../../test/createTestServices";
import { ServicesContext } from "../../services";
import { Sheet } from "../Sheet";
import { SheetTextInput } from "../SheetTextInput";
import { useFocusedInputScroll } from "../useFocusedInputScroll";

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }));
}

afterEach(() => {
  emitKeyboardEvent("keyboardDidHide");
  jest.clearAllMocks();
});

describe("a scroll view from y = 100 to y = 500", () => {
  function openKeyboard({ inputOffsetY }) {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureLayout: (_ancestor, callback) => callback(0, inputOffsetY, 300, 46),
      measureInWindow: callback => callback(0, 100 + inputOffsetY, 300, 46),
    });
    const scrollTo = jest.fn();
    const { ref, innerViewRef } = renderHook(useFocusedInputScroll).result.current;
    ref.current = { scrollTo, getNativeScrollRef: () => ({ measureInWindow: callback => callback(0, 100, 390, 400) }) };
    innerViewRef.current = {};
    emitKeyboardEvent("keyboardDidShow");
    return scrollTo;
  }

  it("scrolls a covered input into view, with room for its error", () => {
    expect(openKeyboard({ inputOffsetY: 600 })).toHaveBeenCalledWith({ y: 286 });
  });

  it("does not scroll for a visible input", () => {
    expect(openKeyboard({ inputOffsetY: 200 })).not.toHaveBeenCalled();
  });
});

describe("an input with autoFocus in a sheet", () => {
  it("is focused at once while the keyboard is closed", () => {
    render(<SheetTextInput autoFocus aria-label="Amount" />);
    expect(screen.getByLabelText("Amount")).toHaveProp("autoFocus", true);
  });

  it("waits for an open keyboard to close on Android only", () => {
    const inputRef = createRef();
    emitKeyboardEvent("keyboardDidShow");
    render(<SheetTextInput autoFocus aria-label="Amount" ref={inputRef} />);
    expect(screen.getByLabelText("Amount")).toHaveProp("autoFocus", Platform.OS === "ios");
    emitKeyboardEvent("keyboardDidHide");
    emitKeyboardEvent("keyboardDidHide");
    expect(inputRef.current.focus).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  });
});

test("an unmounted sheet starts its forced close before it dismisses the keyboard", () => {
  const services = createTestServices();
  renderRouter(
    { index: () => <Sheet title="Title" onClose={jest.fn()} /> },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  const calls = [];
  jest.spyOn(BottomSheetModal.prototype, "dismiss").mockImplementation(() => calls.push("sheet"));
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => calls.push("keyboard"));
  screen.unmount();
  expect(calls).toEqual(["sheet", "keyboard"]);
});
