import { createContext, use } from "react";

import { useColors } from "./theme/colorSchemeContext";

/** The kind of container that a control is rendered in. */
export const ContainerContext = createContext<{ isSurface: boolean; isSheet: boolean }>({
  isSurface: false,
  isSheet: false,
});

/** Returns the fill that sets a control apart from its container. */
export function useControlColor(): string {
  const colors = useColors();
  return use(ContainerContext).isSurface ? colors.raised : colors.surface;
}
