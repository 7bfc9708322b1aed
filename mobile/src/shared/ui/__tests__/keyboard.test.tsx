import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createRef } from "react";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";

import { createTestServices } from "../../../../test/createTestServices";
import { advanceTimers } from "../../../../test/renderApp";
import { ServicesContext } from "../../services";
import { FormScrollView } from "../FormScrollView";
import { Screen } from "../Screen";
import { Sheet } from "../Sheet";
import { SheetTextInput } from "../SheetTextInput";
import { Text } from "../Text";

async function renderRoute(element) {
  const services = createTestServices();
  renderRouter(
    { index: () => element },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await advanceTimers();
}

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }));
}

afterEach(() => {
  emitKeyboardEvent("keyboardDidHide");
  jest.clearAllMocks();
});

describe("the scroll view of a form", () => {
  const getScrollProps = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props;

  function renderAboveKeyboard() {
    useKeyboardState.mockImplementationOnce(selectState => selectState({ height: 300 }));
    render(<FormScrollView />);
  }

  it("cancels the padding that the library adds for the keyboard", () => {
    renderAboveKeyboard();
    expect(getScrollProps()).toMatchObject({ enabled: true, extraKeyboardSpace: -300 });
  });

  it("scrolls to the focused input when the keyboard resizes it", () => {
    renderAboveKeyboard();
    const scrollView = screen.UNSAFE_getByType(KeyboardAwareScrollView);
    scrollView.instance.assureFocusedInputVisible = jest.fn();
    fireEvent(scrollView, "layout");
    expect(scrollView.instance.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
  });

  it("keeps the caret above a screen's footer", async () => {
    await renderRoute(<Screen footer={<Text>Save</Text>} />);
    fireEvent(screen.getByText("Save"), "layout", { nativeEvent: { layout: { height: 72 } } });
    expect(getScrollProps().bottomOffset).toBe(72 + 56);
  });

  it("is a BottomSheetScrollView in a sheet", async () => {
    await renderRoute(<Sheet title="Title" onClose={jest.fn()} />);
    expect(getScrollProps().ScrollViewComponent).toBe(BottomSheetScrollView);
  });
});

describe("an input with autoFocus in a sheet", () => {
  it("is focused at once while the keyboard is closed", () => {
    render(<SheetTextInput autoFocus aria-label="Amount" />);
    expect(screen.getByLabelText("Amount")).toHaveProp("autoFocus", true);
  });

  function renderInputWithOpenKeyboard() {
    const inputRef = createRef();
    emitKeyboardEvent("keyboardDidShow");
    render(<SheetTextInput autoFocus aria-label="Amount" ref={inputRef} />);
    return inputRef;
  }

  it("passes autoFocus under an open keyboard on iOS only", () => {
    renderInputWithOpenKeyboard();
    expect(screen.getByLabelText("Amount")).toHaveProp("autoFocus", Platform.OS === "ios");
  });

  it("waits for an open keyboard to close on Android only", () => {
    const inputRef = renderInputWithOpenKeyboard();
    emitKeyboardEvent("keyboardDidHide");
    emitKeyboardEvent("keyboardDidHide");
    expect(inputRef.current.focus).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  });
});

test("an unmounted sheet starts its forced close before it dismisses the keyboard", async () => {
  await renderRoute(<Sheet title="Title" onClose={jest.fn()} />);
  const calls = [];
  jest.spyOn(BottomSheetModal.prototype, "dismiss").mockImplementation(() => calls.push("sheet"));
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => calls.push("keyboard"));
  screen.unmount();
  expect(calls).toEqual(["sheet", "keyboard"]);
});
