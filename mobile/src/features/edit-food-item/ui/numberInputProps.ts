import type { TextInputProps } from "react-native";

export const NUMBER_INPUT_PROPS = {
  inputMode: "decimal",
  returnKeyType: "done",
  selectTextOnFocus: true,
  maxLength: 8,
} satisfies TextInputProps;
