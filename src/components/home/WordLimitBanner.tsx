import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { formatCount, formatWordList } from "@/domain/formatting";
import { useStoredValue } from "@/hooks/useLocalQuery";
import { useServices } from "@/hooks/useServices";
import { REFUSED_WORDS } from "@/storage/storedValues";

const MAX_NAMED_WORD_COUNT = 5;

/** Lists the words that the server refused at the account's word limit. */
export function WordLimitBanner(): ReactElement | null {
  const { refusedWords } = useServices();
  const words = useStoredValue(REFUSED_WORDS) ?? [];
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const retryWords = useMutation({ mutationFn: () => refusedWords.retryWords() });
  const discardWords = useMutation({
    mutationFn: () => refusedWords.discardWords(),
    onMutate: () => setIsConfirmingDiscard(false),
  });
  if (words.length === 0) return null;

  const texts = words.slice(0, MAX_NAMED_WORD_COUNT).map((word) => word.text);
  return (
    <>
      <Banner
        icon="alert-circle-outline"
        tone="warning"
        message={`Your word list is full. Delete words that you don't need, then try again.\nNot saved: ${formatWordList(texts, words.length)}`}
      >
        <Button
          label="Don't save"
          variant="surface"
          isCompact
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button label="Try again" isCompact onPress={() => retryWords.mutate()} />
      </Banner>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`Remove ${formatCount(words.length, "word")}?`}
          message="Words that are not saved will be removed from this phone, with their notes and progress."
          confirmLabel="Remove"
          onConfirm={() => discardWords.mutate()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
