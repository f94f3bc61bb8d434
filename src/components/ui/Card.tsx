import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Text } from "./Text";

interface CardProps extends ViewProps {
  /** A small uppercase label above the content. */
  overline?: string;
}

export function Card({ overline, children, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {overline && (
        <Text role="heading" variant="overline" color="textMuted">
          {overline}
        </Text>
      )}
      {children}
    </View>
  );
}

interface CardRowProps extends ViewProps {
  index: number;
  rowCount: number;
}

/** One row of a list that looks like a single card. It suits virtualised lists too. */
export function CardRow({ index, rowCount, children, ...props }: CardRowProps): ReactElement {
  const styles = useStyles();
  const isLast = index === rowCount - 1;
  return (
    <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]} {...props}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: { overflow: "hidden", backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
