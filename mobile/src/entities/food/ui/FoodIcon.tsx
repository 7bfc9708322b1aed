import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "@/shared/ui";

import { type IconFood, selectFoodIcon } from "./foodIcons";

/** 15% opacity, as the alpha digits of a hex colour. */
const TINT_ALPHA = "26";
const GLYPH_SCALE = 0.56;

/** A decorative tile, tinted by the food's category. */
export function FoodIcon({ food, size = 36 }: { food: IconFood; size?: number }): ReactNode {
  const { Glyph, color } = selectFoodIcon(food);
  const tint = useColors()[color];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tint + TINT_ALPHA }]}>
      <Glyph size={Math.round(size * GLYPH_SCALE)} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
});
