import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorRole } from "./theme/colors";
import { useColors } from "./theme/colorSchemeContext";
import { textStyles, type TextVariant } from "./theme/measures";

const FONT_WEIGHTS = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "text", weight, align, style, ...textProps }: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = textStyles[variant];
  return (
    <NativeText
      // Titles and figures scale less than body text, as in the system's own text styles.
      maxFontSizeMultiplier={variantStyle.fontSize >= 24 ? 1.4 : 2}
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
