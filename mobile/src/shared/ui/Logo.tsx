import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "./theme/colorSchemeContext";

/** A plate with a trend line that levels out. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Circle cx={50} cy={50} r={44} stroke={colors.accent} strokeWidth={10} />
      <Path d="M26 38C36 38 36 54 44 52S54 60 68 60" stroke={colors.text} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={70} cy={60} r={6.5} fill={colors.trend} />
    </Svg>
  );
}
