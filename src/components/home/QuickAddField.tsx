import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/hooks/useServices";
import { describeAddResult, useWordEntry, WORD_INPUT_PROPS } from "@/hooks/useWordEntry";
import { type AddWordsResult, getSavedIds } from "@/services/wordService";
import { useIsLargeText } from "@/theme/useIsLargeText";

export function QuickAddField(): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { toasts } = useServices();

  function handleSaved(result: AddWordsResult): void {
    const [wordId, ...otherWordIds] = getSavedIds(result);
    Keyboard.dismiss();
    toasts.show(describeAddResult(result), {
      label: "View",
      onPress() {
        if (wordId && otherWordIds.length === 0) navigation.navigate("WordDetail", { wordId });
        else navigation.navigate("Tabs", { screen: "Words" }, { pop: true });
      },
    });
  }

  const entry = useWordEntry({ onSaved: handleSaved });
  return (
    <TextField
      {...WORD_INPUT_PROPS}
      label="Add a word"
      isLabelHidden
      icon="plus"
      placeholder={isLargeText ? "Add words" : "Add words, with commas"}
      returnKeyType="done"
      value={entry.text}
      errorMessages={entry.errorMessages}
      accessory={entry.text !== "" && <Button label="Add" isCompact onPress={entry.submitText} />}
      onChangeText={entry.setText}
      onSubmitEditing={entry.submitText}
    />
  );
}
