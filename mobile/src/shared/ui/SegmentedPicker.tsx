import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { type ReactNode, use } from "react";

import { ColorSchemeContext, useColors } from "./theme/colorSchemeContext";
import { MIN_TOUCH_SIZE, textStyles } from "./theme/measures";

interface SegmentedPickerProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value>({ options, value, onChange }: SegmentedPickerProps<Value>): ReactNode {
  const scheme = use(ColorSchemeContext);
  const colors = useColors();
  const fontStyle = { color: colors.text, fontSize: textStyles.detail.fontSize };
  return (
    <SegmentedControl
      values={options.map(option => option.label)}
      selectedIndex={options.findIndex(option => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      appearance={scheme}
      backgroundColor={scheme === "dark" ? colors.surface : colors.raised}
      tintColor={scheme === "dark" ? colors.raised : colors.surface}
      fontStyle={fontStyle}
      activeFontStyle={{ ...fontStyle, fontWeight: "600" }}
      style={{ height: MIN_TOUCH_SIZE }}
    />
  );
}
