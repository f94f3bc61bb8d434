import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SheetTextField } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useWordSearch } from "@/hooks/useWords";

import { SavedWordOptions } from "./SavedWordOptions";
import type { WordSelection } from "./useWordSelection";

const PAGE_SIZE = 20;

export function MyWordsPicker({ selection }: { selection: WordSelection }): ReactElement {
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState("");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const words = useWordSearch({ searchText, stage: null }, limit);
  return (
    <>
      <SheetTextField
        label="Search"
        isLabelHidden
        icon="magnify"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {/* The minimum height keeps the sheet still while the results change. */}
      <Card style={{ minHeight: height / 2 }}>
        <SavedWordOptions
          words={words ?? []}
          selection={selection}
          getCaption={(word) => word.definition ?? "No meaning yet"}
        />
        {words?.length === 0 && <Text color="textMuted">No words found. Try “Type words”.</Text>}
        {words?.length === limit && (
          <Button label="Show more" variant="link" onPress={() => setLimit(limit + PAGE_SIZE)} />
        )}
      </Card>
    </>
  );
}
