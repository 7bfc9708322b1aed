import { useWindowDimensions } from "react-native";

import { spacing } from "@/shared/ui";

/** The window's width without the screen's gutters and a card's padding. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 4 * spacing.lg;
}
