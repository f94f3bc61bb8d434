import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { formatCount, formatNumber } from "@/domain/formatting";
import { useCopyText } from "@/hooks/useCopyText";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { getRecentImportBatches } from "@/storage/importBatchRepository";

const RECENT_IMPORT_COUNT = 3;
const ASSISTANT_PROMPT =
  "I'm learning English at level B2. Ask me about my work and interests. Then make a CSV file of 30 useful words and phrases for me, with two columns: word, meaning.";

export function ImportIntro(): ReactElement {
  const copyText = useCopyText();
  const batches = useLocalQuery(["words"], ["importBatches"], (sql) =>
    getRecentImportBatches(sql, RECENT_IMPORT_COUNT),
  );
  return (
    <>
      <EmptyState
        icon="file-import-outline"
        title="Bring your own list"
        message="Use a CSV or text file from a spreadsheet, your notes, Anki, Quizlet or Google Translate. You can check the words before you add them."
      />
      <Card overline="No list? Ask an AI assistant">
        <Text>“{ASSISTANT_PROMPT}”</Text>
        <Button
          label="Copy this message"
          icon="content-copy"
          variant="soft"
          isCompact
          style={styles.copyButton}
          onPress={() => copyText(ASSISTANT_PROMPT)}
        />
      </Card>
      {batches && batches.length > 0 && (
        <Card overline="Recent imports">
          {batches.map(({ id, fileName, found, added, at }) => (
            <ListItem
              key={id}
              icon="file-check-outline"
              title={fileName}
              subtitle={`${formatNumber(added)} of ${formatCount(found, "word")} added · ${format(at, "MMM d")}`}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: { alignSelf: "flex-start" },
});
