import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "./theme/colorSchemeContext";

/** A plate that holds a line chart. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Circle cx={50} cy={50} r={45} stroke={colors.accent} strokeWidth={8} />
      <Circle cx={50} cy={50} r={35} stroke={colors.accent} strokeWidth={2} />
      <Path d="M29 42L43 57L55 49L70 58" stroke={colors.text} strokeWidth={3.5} />
      <Circle cx={29} cy={42} r={4.5} fill={colors.text} />
      <Circle cx={43} cy={57} r={4.5} fill={colors.text} />
      <Circle cx={55} cy={49} r={4.5} fill={colors.text} />
      <Circle cx={70} cy={58} r={4.5} fill={colors.trend} />
    </Svg>
  );
}
