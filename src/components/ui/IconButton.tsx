import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, radii, sizes } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
  paletteColor?: string;
  fill?: ColorName;
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  paletteColor,
  fill,
  size = sizes.touchTarget,
  iconSize,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && colors[fill] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} paletteColor={paletteColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
