import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "@/shared/ui";

import { type IconFood, selectFoodIcon } from "./foodIcons";

/** 15% opacity, as the alpha digits of a hex colour. */
const TINT_ALPHA = "26";
const GLYPH_SCALE = 0.56;

type IconTileProps = ReturnType<typeof selectFoodIcon> & { size: number };

/** Memoized by icon instead of by food, because each keystroke of a search creates new food objects. */
const IconTile = memo(function IconTile({ Glyph, color, size }: IconTileProps): ReactNode {
  const tint = useColors()[color];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tint + TINT_ALPHA }]}>
      <Glyph size={Math.round(size * GLYPH_SCALE)} color={tint} />
    </View>
  );
});

/** A decorative tile, tinted by the food's category. */
export function FoodIcon({ food, size = 36 }: { food: IconFood; size?: number }): ReactNode {
  return <IconTile {...selectFoodIcon(food)} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
});
