import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import type { CoverPalette } from "@/theme/coverPalettes";
import { radii, sizes, spacing } from "@/theme/tokens";

import { CONTROL_FONT_SCALE_LIMIT } from "./playerLayout";

interface PlayerPillProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: IconName;
  palette: CoverPalette;
}

export function PlayerPill({ label, icon, palette, ...props }: PlayerPillProps): ReactElement {
  return (
    <Touchable style={[styles.pill, { backgroundColor: palette.shade }]} {...props}>
      {icon && <Icon name={icon} size={18} color="onCover" />}
      <Text
        variant="captionStrong"
        color="onCover"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.cover,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
