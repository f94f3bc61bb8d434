import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from a cover palette. It overrides `color`. */
  paletteColor?: string;
}

export function Icon({ name, size = 24, color = "text", paletteColor }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={paletteColor ?? colors[color]}
      aria-hidden
    />
  );
}
