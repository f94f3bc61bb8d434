import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { StackHeader } from "@/components/ui/Headers";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { MissingWordScreen } from "@/components/word-detail/MissingWordScreen";
import { WORD_VIOLATION_MESSAGES } from "@/domain/formatting";
import { type Word, WORD_FIELD_LIMITS } from "@/domain/word";
import { buildWordForm, getChangedFields, type WordForm } from "@/domain/wordEdits";
import { findWordViolation, normalizeWordText } from "@/domain/wordText";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useServices } from "@/hooks/useServices";
import { WORD_INPUT_PROPS } from "@/hooks/useWordEntry";
import type { ScreenProps } from "@/navigation/routes";
import { getWords } from "@/storage/wordQueries";

import { ExampleFields } from "./ExampleFields";

export function EditWordScreen({ route }: ScreenProps<"EditWord">): ReactElement {
  // Read once: a sync must not change the form while the learner types.
  const words = useLocalQuery([], [route.key], (sql) => getWords(sql, [route.params.wordId]));
  return words?.[0] ? <WordEditor word={words[0]} /> : <MissingWordScreen isLoading={!words} />;
}

function WordEditor({ word }: { word: Word }): ReactElement {
  const navigation = useNavigation<ScreenProps<"EditWord">["navigation"]>();
  const { words } = useServices();
  const [form, setForm] = useState(() => buildWordForm(word));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const updateForm = (changes: Partial<WordForm>): void => setForm({ ...form, ...changes });

  const changedFields = getChangedFields(word, form);
  const hasFieldChanges = Object.keys(changedFields).length > 0;
  const hasChanges = hasFieldChanges || normalizeWordText(form.spelling) !== word.normalized;
  const violation = findWordViolation(form.spelling);

  const save = useMutation({
    async mutationFn() {
      if (hasFieldChanges) await words.updateWord(word.id, changedFields);
      return words.replaceSpelling(word.id, form.spelling);
    },
  });
  const savedWordId = save.data;
  usePreventRemove(hasChanges && !savedWordId, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (savedWordId) navigation.popTo("WordDetail", { wordId: savedWordId });
  }, [navigation, savedWordId]);

  return (
    <Screen
      header={<StackHeader title="Edit word" isModal />}
      footer={
        <Button
          label="Save"
          disabled={!hasChanges || violation !== null}
          isBusy={save.isPending}
          onPress={() => save.mutate()}
        />
      }
    >
      <TextField
        {...WORD_INPUT_PROPS}
        label="Spelling"
        value={form.spelling}
        errorMessages={violation ? [WORD_VIOLATION_MESSAGES[violation]] : []}
        onChangeText={(spelling) => updateForm({ spelling })}
      />
      <TextField
        label="Meaning"
        placeholder="What it means, in simple English"
        multiline
        maxLength={WORD_FIELD_LIMITS.definitionLength}
        value={form.definition}
        onChangeText={(definition) => updateForm({ definition })}
      />
      <ExampleFields examples={form.examples} onChange={(examples) => updateForm({ examples })} />
      <TextField
        label="Your note"
        placeholder="A translation, or anything that helps you"
        multiline
        maxLength={WORD_FIELD_LIMITS.noteLength}
        value={form.note}
        onChangeText={(note) => updateForm({ note })}
      />
      {blockedAction && (
        <ConfirmDialog
          title="Leave without saving?"
          message="Your changes to this word will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
