import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "@/shared/ui";

/** A plate in a viewfinder, between a barcode and a weight trend. */
export function PaywallArtwork(): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height={112} viewBox="0 0 320 112" fill="none" strokeLinecap="round" aria-hidden>
      <G transform="translate(10 30) rotate(-8 38 30)">
        <Rect width={76} height={60} rx={14} fill={colors.surface} />
        <Path d="M17 17v26M31 17v26M42 17v26M47 17v26M60 17v26" stroke={colors.secondaryText} strokeWidth={2} />
        <Path d="M24 18v24M36.5 18v24M54 18v24" stroke={colors.secondaryText} strokeWidth={4} />
        <Path d="M10 30h56" stroke={colors.accent} strokeWidth={2.5} />
      </G>
      <G transform="translate(104 0)">
        <Path
          d="M2 24v-8A14 14 0 0 1 16 2h8M88 2h8a14 14 0 0 1 14 14v8M110 88v8a14 14 0 0 1-14 14h-8M24 110h-8A14 14 0 0 1 2 96v-8"
          stroke={colors.accent}
          strokeWidth={4}
        />
        <Circle cx={56} cy={56} r={47} fill={colors.raised} />
        <Circle cx={56} cy={56} r={37} fill={colors.surface} />
        <G transform="rotate(-24 48 43)">
          <Rect x={29} y={33} width={40} height={20} rx={8} fill={colors.accent} />
          <Path d="M40 37q-3 6 0 12M50 37q-3 6 0 12M60 37q-3 6 0 12" stroke={colors.onDark} strokeWidth={1.5} />
        </G>
        <Path d="M33 65c9-8 24-3 26 17-14 4-25-4-26-17z" fill={colors.success} />
        <Path d="M40 68l13 10" stroke={colors.surface} strokeWidth={1.5} />
        <Circle cx={73} cy={61} r={13} fill={colors.carbsFill} />
        <Path d="M67 57l3-2M76 55l2 3M71 62l3 1M67 66l2 2M77 67l2-3" stroke={colors.onDark} strokeWidth={2} />
      </G>
      <G transform="translate(234 30) rotate(8 38 30)">
        <Rect width={76} height={60} rx={14} fill={colors.surface} />
        <Path d="M13 18h50M13 31h50M13 44h50" stroke={colors.raised} strokeWidth={1.5} />
        <Path d="M14 17l12 13 10-5 13 14 13 3" stroke={colors.trend} strokeWidth={2.5} strokeLinejoin="round" />
        <Path d="M14 17h.1M26 30h.1M36 25h.1M49 39h.1M62 42h.1" stroke={colors.trend} strokeWidth={6} />
      </G>
    </Svg>
  );
}
