import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "../services/systemUi";

/**
 * Android shows the picker as a system dialog, which is opened once. The library's component would reset the dialog to
 * `value` whenever a render changes a callback.
 */
export function NativeDateTimePicker({ title, onSelect, onClose, ...pickerProps }: DateTimePickerProps): ReactNode {
  const { mode } = pickerProps;
  const closeDialog = useEffectEvent((selectedValue?: Date) => {
    if (selectedValue) onSelect(selectedValue);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, value) => closeDialog(value),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}
