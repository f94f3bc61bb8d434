import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardRow } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";

export interface Option {
  label: string;
  detail?: string;
  isSelected: boolean;
  onSelect(): void;
}

/** A single choice in one of the Player's sheets. */
export function OptionList({ label, options }: { label: string; options: Option[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <CardRow key={index} index={index} rowCount={options.length}>
          <ListItem
            role="radio"
            aria-checked={option.isSelected}
            title={option.label}
            color={option.isSelected ? "accent" : "text"}
            accessory={
              <Row>
                {option.isSelected && <Icon name="check" color="accent" />}
                {option.detail && (
                  <Text variant="caption" color="textMuted" style={styles.detail}>
                    {option.detail}
                  </Text>
                )}
              </Row>
            }
            style={styles.option}
            onPress={option.onSelect}
          />
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.lg },
  detail: { fontVariant: ["tabular-nums"] },
});
