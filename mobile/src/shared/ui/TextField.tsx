import { type ReactNode, type Ref, use, useState } from "react";
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { t } from "../i18n";
import { ContainerContext, useControlFill } from "./containerContext";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { SheetTextInput } from "./SheetTextInput";
import { Text } from "./Text";
import { useColors } from "./theme/colorSchemeContext";
import { radii, spacing, textStyles } from "./theme/measures";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Draws the error border for a field whose message its caller shows. */
  isInvalid?: boolean;
  icon?: IconName;
  /** Shown after the value, such as "g". */
  unit?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  icon,
  unit,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fill = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(ContainerContext).isSheet ? SheetTextInput : TextInput;
  const focusColor = isFocused ? colors.secondaryText : fill.backgroundColor;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="detail" color="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          fill,
          { borderColor: isInvalid ? colors.error : focusColor },
          !trailing && styles.endPadding,
        ]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <Input
          aria-label={label}
          // Adds a button above the number pads of iOS, which have no return key.
          inputAccessoryViewButtonLabel={t("common.done")}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
        {unit ? <Text color="secondaryText">{unit}</Text> : null}
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  endPadding: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.sm,
    fontSize: textStyles.body.fontSize,
  },
});
