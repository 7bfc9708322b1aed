import Ionicons from "@expo/vector-icons/Ionicons";
import { type ComponentProps, memo, type ReactNode } from "react";

import type { ColorRole } from "./theme/colors";
import { useColors } from "./theme/colorSchemeContext";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
