import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Word } from "@/domain/word";
import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { ExampleText } from "./ExampleText";

const MIN_EXAMPLE_COUNT = 2;

export function UsageCards({ word }: { word: Word }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <Card overline="Examples">
        {word.examples.map((example, index) => (
          <ExampleText key={index} word={word} example={example} />
        ))}
        {word.examples.length < MIN_EXAMPLE_COUNT && (
          <>
            <Text color="textMuted">
              Where did you meet this word? Add that sentence, and your lessons will use it.
            </Text>
            <Button
              label="Add a sentence"
              icon="plus"
              variant="soft"
              isCompact
              style={styles.addButton}
              onPress={() => navigation.navigate("EditWord", { wordId: word.id })}
            />
          </>
        )}
      </Card>
      {word.collocations.length > 0 && (
        <Card overline="Often used as">
          <Row gap="sm" isWrapping>
            {word.collocations.map((collocation) => (
              <View key={collocation} style={styles.collocation}>
                <Text variant="caption">{collocation}</Text>
              </View>
            ))}
          </Row>
        </Card>
      )}
      {word.usageNote && (
        <Card overline="Good to know">
          <Text>{word.usageNote}</Text>
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addButton: { alignSelf: "flex-start" },
  collocation: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
