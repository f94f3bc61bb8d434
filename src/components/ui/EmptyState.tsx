import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";
import { useColors } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const ILLUSTRATION_SIZE = 132;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && <Illustration icon={icon} />}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { accent, accentSoft } = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox="-66 -66 132 132" style={StyleSheet.absoluteFill}>
        <Circle r={34} fill={accentSoft} />
        <Circle r={48} fill="none" stroke={accent} strokeOpacity={0.35} />
        <Circle r={62} fill="none" stroke={accent} strokeOpacity={0.2} />
        <Circle cx={34} cy={-34} r={4} fill={accent} />
        <Circle cx={-58} cy={22} r={3.5} fill={accent} />
        <Circle cx={31} cy={53.7} r={3} fill={accent} />
      </Svg>
      <View>
        <Icon name={icon} size={32} color="accent" />
      </View>
    </View>
  );
}

export function LoadingState(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
  },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.md },
});
