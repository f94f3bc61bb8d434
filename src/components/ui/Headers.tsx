import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

/** Below this width, "Good afternoon" in the title size wraps beside the Settings button. */
const MIN_FULL_TITLE_WIDTH = 350;

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: HeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  return (
    <Row style={styles.tabHeader}>
      <Text
        role="heading"
        variant={isNarrow ? "heading" : "title"}
        maxFontSizeMultiplier={isNarrow ? 1.2 : 1}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

export function StackHeader({
  title,
  action,
  isModal = false,
}: Partial<HeaderProps> & { isModal?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.stackHeader}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? "close" : "chevron-left"}
          iconSize={isModal ? 26 : 30}
          label={isModal ? "Close" : "Back"}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title && (
        <Text
          role="heading"
          variant="label"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
}

export function SectionHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <Row isWrapping>
      <Text role="heading" variant="section" style={styles.sectionTitle}>
        {title}
      </Text>
      {action && <View style={styles.sectionAction}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: sizes.touchTarget + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackHeader: { justifyContent: "space-between", padding: spacing.xs },
  title: { flex: 1 },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
  // A button keeps its touch target without making the header taller than its title.
  sectionAction: { marginVertical: -spacing.sm },
  side: { minWidth: sizes.cover },
  action: { alignItems: "flex-end", paddingRight: spacing.md },
});
