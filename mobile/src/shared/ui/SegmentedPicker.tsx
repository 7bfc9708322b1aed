import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { type ReactNode, use } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { ColorSchemeContext, useColors } from "./theme/colorSchemeContext";
import { MIN_TOUCH_SIZE, textStyles } from "./theme/measures";

/** Segments cannot wrap, so larger labels would overlap. */
const MAX_FONT_SCALE = 1.3;

interface SegmentedPickerProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value>({ options, value, onChange }: SegmentedPickerProps<Value>): ReactNode {
  const scheme = use(ColorSchemeContext);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const fontSize = textStyles.detail.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  // The native control of iOS ignores `fontScale`, whereas Android multiplies `fontSize` by it.
  const fontStyle = { color: colors.text, fontSize: Platform.OS === "ios" ? fontSize : fontSize / fontScale };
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
