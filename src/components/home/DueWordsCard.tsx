import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { formatDueDate, formatNumber, formatWordList } from "@/domain/formatting";
import { useToday } from "@/hooks/useToday";
import { useDueWords, useSoonestDueWords } from "@/hooks/useWords";

const LISTED_WORD_COUNT = 2;

export function DueWordsCard(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const due = useDueWords(LISTED_WORD_COUNT);
  const soonestWords = useSoonestDueWords(1);
  if (!due || !soonestWords) return null;

  const [nextWord] = soonestWords;
  const isAnyDue = due.dueCount > 0;
  const dueTexts = due.words.map((word) => word.text);
  const idleText = nextWord
    ? `Next review ${formatDueDate(nextWord.schedule.dueDate, today).toLowerCase()}`
    : "Reviews start when your words have meanings.";
  return (
    <Card>
      <Row isWrapping>
        <View style={styles.summary}>
          <Text role="heading" variant="section">
            Words due
          </Text>
          <Text variant="caption" color="textMuted">
            {isAnyDue ? formatWordList(dueTexts, due.dueCount) : idleText}
          </Text>
        </View>
        {nextWord && (
          <Button
            label={isAnyDue ? `Review ${formatNumber(due.dueCount)}` : "Practise"}
            variant={isAnyDue ? "primary" : "soft"}
            isCompact
            onPress={() => navigation.navigate("Review")}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
