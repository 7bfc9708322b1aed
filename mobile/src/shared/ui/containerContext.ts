import { createContext, use } from "react";
import type { ViewStyle } from "react-native";

import type { Colors } from "./theme/colors";
import { useColors } from "./theme/colorSchemeContext";

type FillStyle = Pick<ViewStyle, "backgroundColor" | "boxShadow">;

/** The container that a control is rendered in, with the colour role of its background. */
export const ContainerContext = createContext<{ background: "page" | "surface" | "raised"; isSheet: boolean }>({
  background: "page",
  isSheet: false,
});

/** Returns the fill of a card or control that lies directly on the page. */
export function getSurfaceFill(colors: Colors): FillStyle {
  return {
    backgroundColor: colors.surface,
    boxShadow: [{ offsetX: 0, offsetY: 1, blurRadius: 3, color: colors.shadow }],
  };
}

/** Returns the fill that sets a control apart from its container. */
export function useControlFill(): FillStyle {
  const colors = useColors();
  const { background } = use(ContainerContext);
  if (background === "page") return getSurfaceFill(colors);
  return { backgroundColor: background === "surface" ? colors.raised : colors.surface };
}
