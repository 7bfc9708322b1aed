import { createContext, use } from "react";
import type { StyleSheet } from "react-native";

import { type Colors, colorsByScheme, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useColors(): Colors {
  return colorsByScheme[use(ColorSchemeContext)];
}

/** Builds a style sheet for each scheme, and returns a hook that selects the current one. */
export function createStyleSheetHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = { dark: buildStyles(colorsByScheme.dark), light: buildStyles(colorsByScheme.light) };
  return function useStyleSheet() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
