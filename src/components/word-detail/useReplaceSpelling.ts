import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/routes";

/** Returns a function that replaces the word on Word Detail, and shows the replacement there. */
export function useReplaceSpelling(wordId: string): (text: string) => void {
  const navigation = useNavigation<ScreenProps<"WordDetail">["navigation"]>();
  const { words } = useServices();
  return useMutation({
    mutationFn: (text: string) => words.replaceSpelling(wordId, text),
    onSuccess: (newWordId) => navigation.setParams({ wordId: newWordId }),
  }).mutate;
}
