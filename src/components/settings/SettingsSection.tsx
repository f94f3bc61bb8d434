import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardRow } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

interface SettingsSectionProps {
  title: string;
  /** Each child is one row of the card, usually a `ListItem`. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {rows.map((row, index) => (
        <CardRow key={row.key} index={index} rowCount={rows.length}>
          <View style={styles.row}>{row}</View>
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
