import { createElement } from "react";

/** A test selects with `fireEvent(screen.getByTestId("date-time-picker"), "select", date)`. */
export function FakeDateTimePicker({ onSelect, onClose, ...props }) {
  function selectAndClose(value) {
    onSelect(value);
    onClose();
  }
  return createElement("View", { ...props, testID: "date-time-picker", onSelect: selectAndClose });
}
