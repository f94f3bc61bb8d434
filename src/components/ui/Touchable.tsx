import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a shape of its own, which shows its pressed and disabled states. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
