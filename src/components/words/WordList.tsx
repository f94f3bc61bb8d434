import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";

import { CardRow } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/EmptyState";
import { listContentStyle } from "@/components/ui/Screen";
import type { Word } from "@/domain/word";
import { useToday } from "@/hooks/useToday";
import { useDeleteWord, useWordSearch } from "@/hooks/useWords";
import type { WordFilter } from "@/storage/wordQueries";

import { NoMatches } from "./NoMatches";
import { WordRow } from "./WordRow";

const PAGE_SIZE = 40;

interface WordListProps extends WordFilter {
  onClearStage(): void;
}

export function WordList({ searchText, stage, onClearStage }: WordListProps): ReactElement {
  const today = useToday();
  const deleteWord = useDeleteWord();
  const listRef = useRef<FlashListRef<Word>>(null);
  const filterKey = `${stage} ${searchText}`;
  const [paging, setPaging] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;
  const words = useWordSearch({ searchText, stage }, limit);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  // A keystroke renders the list before its results arrive, which must not render the rows again.
  const renderRow = useCallback<ListRenderItem<Word>>(
    ({ item, index }) => (
      <CardRow index={index} rowCount={words?.length ?? 0}>
        <WordRow word={item} today={today} onDelete={deleteWord} />
      </CardRow>
    ),
    [words, today, deleteWord],
  );

  if (!words) return <LoadingState />;
  return (
    <FlashList
      ref={listRef}
      data={words}
      keyExtractor={(word) => word.id}
      contentContainerStyle={listContentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (words.length === limit) setPaging({ filterKey, limit: limit + PAGE_SIZE });
      }}
      ListEmptyComponent={
        <NoMatches searchText={searchText} stage={stage} onClearStage={onClearStage} />
      }
      renderItem={renderRow}
    />
  );
}
