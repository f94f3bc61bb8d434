import { createContext, type ReactElement, useContext } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacities } from "@/theme/tokens";

/** True inside a row that is being swiped, where releasing the finger is not a press. */
export const IsSwipingContext = createContext(false);

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a shape of its own, which shows its pressed and disabled states. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactElement {
  const isSwiping = useContext(IsSwipingContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={isSwiping ? undefined : onPress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
