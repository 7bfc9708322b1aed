import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "../services/systemUi";

/** Android shows the picker as a system dialog. */
export function NativeDateTimePicker({ title, onSelect, onClose, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      onValueChange={(_event, value) => {
        onSelect(value);
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
