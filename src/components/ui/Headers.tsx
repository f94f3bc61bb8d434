import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Text role="heading" variant="title" style={styles.title}>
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
        <Text role="heading" variant="label" isCentered numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.action]}>{action}</View>
    </Row>
  );
}

export function SectionHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      <View style={styles.sectionAction}>{action}</View>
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
  // A button keeps its touch target without making the header taller than its title.
  sectionAction: { marginVertical: -spacing.sm },
  side: { minWidth: sizes.cover },
  action: { alignItems: "flex-end", paddingRight: spacing.md },
});
