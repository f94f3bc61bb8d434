import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useServices } from "@/hooks/useServices";
import { describeAddResult } from "@/hooks/useWordEntry";
import type { AddWordsResult } from "@/services/wordService";

import { WordEntryDraft, WordEntryForm } from "./WordEntryForm";

interface AddWordsSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function AddWordsSheet({ isOpen, onClose }: AddWordsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { toasts } = useServices();
  const [draft] = useState(() => new WordEntryDraft());

  function handleSaved(result: AddWordsResult): void {
    if (result.rejectedWords.length > 0) return;
    toasts.show(describeAddResult(result));
    onClose();
  }

  function openImport(): void {
    onClose();
    navigation.navigate("Import");
  }

  return (
    <Sheet title="Add words" isOpen={isOpen} onClose={onClose}>
      <WordEntryForm draft={draft} onSaved={handleSaved} />
      <Button label="Import file" icon="file-import-outline" variant="link" onPress={openImport} />
    </Sheet>
  );
}
