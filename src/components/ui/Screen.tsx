import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The children scroll by themselves, with `listContentStyle`. */
  hasList?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isTab, hasList, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {hasList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export const listContentStyle = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...listContentStyle, flexGrow: 1, gap: spacing.md },
  footer: { ...listContentStyle, gap: spacing.sm, paddingTop: spacing.sm },
});
