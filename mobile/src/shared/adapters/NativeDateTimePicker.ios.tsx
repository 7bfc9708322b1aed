import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, use, useState } from "react";
import { StyleSheet } from "react-native";

import { t } from "../i18n";
import type { DateTimePickerProps } from "../services/systemUi";
import { Button, ColorSchemeContext, Sheet, useColors } from "../ui";

export function NativeDateTimePicker({
  title,
  value,
  onSelect,
  onClose,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const scheme = use(ColorSchemeContext);
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection(): void {
    onSelect(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        value={selectedValue}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        themeVariant={scheme}
        accentColor={colors.accentText}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.picker}
      />
      <Button label={t("common.done")} onPress={confirmSelection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
