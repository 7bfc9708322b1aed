import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";
import { ServicesContext } from "../../services";
import { ColorSchemeContext } from "../../ui";
import { NativeDateTimePicker as IosPicker } from "../NativeDateTimePicker.ios.tsx";
import { NativeDateTimePicker as AndroidPicker } from "../NativeDateTimePicker.tsx";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const YESTERDAY = new Date("2027-01-06T12:00");

describe("on Android", () => {
  function openPicker() {
    jest.clearAllMocks();
    const props = {
      mode: "date",
      title: "Date",
      value: new Date("2027-01-07T12:00"),
      onSelect: jest.fn(),
      onClose: jest.fn(),
    };
    render(<AndroidPicker {...props} />);
    return { props, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
  }

  it("selects the confirmed value and closes", () => {
    const { props, dialog } = openPicker();
    dialog.onValueChange({}, YESTERDAY);
    expect(props.onSelect).toHaveBeenCalledWith(YESTERDAY);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it.each(["onDismiss", "onError"])("closes without a selection after %s", callbackName => {
    const { props, dialog } = openPicker();
    dialog[callbackName](new Error("No activity"));
    expect(props.onSelect).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it("does not open the dialog again when a callback changes", () => {
    const { props } = openPicker();
    screen.rerender(<AndroidPicker {...props} onClose={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("calls the latest onSelect", () => {
    const { props, dialog } = openPicker();
    const onSelect = jest.fn();
    screen.rerender(<AndroidPicker {...props} onSelect={onSelect} />);
    dialog.onValueChange({}, YESTERDAY);
    expect(onSelect).toHaveBeenCalledWith(YESTERDAY);
  });

  it("dismisses the dialog when it unmounts", () => {
    openPicker();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});

describe("on iOS", () => {
  it.each(["dark", "light"])("draws the picker in the %s scheme of its sheet", async scheme => {
    const { services } = createTestAccount();
    const renderPicker = () => (
      <ServicesContext value={services}>
        <ColorSchemeContext value={scheme}>
          <IosPicker mode="date" title="Date" value={YESTERDAY} />
        </ColorSchemeContext>
      </ServicesContext>
    );
    renderRouter({ index: renderPicker });
    await advanceTimers();
    expect(screen.UNSAFE_getByType("DateTimePicker")).toHaveProp("themeVariant", scheme);
  });

  it.each([
    ["Done", /Yesterday/],
    ["Close", /Today/],
  ])("selecting yesterday and pressing %s leaves the date at %s", async (buttonName, expectedLabel) => {
    await renderApp({ ...createTestAccount().services, DateTimePicker: IosPicker }, "/weigh-in");
    await pressControl(/Today/);
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, YESTERDAY);
    fireEvent.press(screen.getAllByRole("button", { name: buttonName }).at(-1));
    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  });
});
