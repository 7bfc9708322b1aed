import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { clamp } from "../lib/numbers";
import type { ColorRole } from "./theme/colors";
import { useColors } from "./theme/colorSchemeContext";
import { textStyles, type TextVariant } from "./theme/measures";

const FONT_WEIGHTS = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

const SCALED_HEADING_SIZE = 34;
const SPACE_BEFORE_UNIT = /(\d) (?=(?:kcal|kJ|kg|lb|st|g|mg|ml|oz|cm)\b)/g;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: "center" | "right";
}

/** Headings and figures scale less than body text, as in the system's own text styles. */
function getMaxFontScale(fontSize: number): number {
  return clamp(SCALED_HEADING_SIZE / fontSize, 1.4, 2);
}

/** Joins each number to its unit with a no-break space, so that a line never starts with "g". */
function joinUnits(child: ReactNode): ReactNode {
  return typeof child === "string" ? child.replace(SPACE_BEFORE_UNIT, "$1\u00A0") : child;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
      {...textProps}
    >
      {joinUnits(children)}
    </NativeText>
  );
}
