import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useColors } from "@/theme/useTheme";

import { ListItem } from "./ListItem";

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchItem({ title, subtitle, ...props }: SwitchItemProps): ReactElement {
  const colors = useColors();
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          aria-label={title}
          thumbColor={colors.onCover}
          trackColor={{ true: colors.accent, false: colors.textMuted }}
          {...props}
        />
      }
    />
  );
}
