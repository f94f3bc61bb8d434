import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, sizes, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { Icon, type IconName } from "./Icon";
import { Fill, Row } from "./Row";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListItemProps extends Omit<TouchableProps, "children"> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  accessory?: ReactNode;
}

/** A row of a menu or of a settings card. Without `onPress` it is not a button. */
export function ListItem({
  title,
  subtitle,
  icon,
  color,
  accessory,
  ...props
}: ListItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <Row isWrapping={isLargeText} style={styles.item}>
      {icon && !isLargeText && <Icon name={icon} color={color ?? "accent"} />}
      <Fill style={isLargeText && styles.largeText}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Fill>
      {accessory}
    </Row>
  );
  return props.onPress ? <Touchable {...props}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.button, paddingVertical: spacing.sm },
  // An accessory that leaves the text less than this width moves below it.
  largeText: { minWidth: 220 },
});
