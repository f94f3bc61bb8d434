import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { Word } from "@/domain/word";
import { useServices } from "@/hooks/useServices";
import { radii, sizes } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

interface PronunciationButtonProps {
  word: Word;
  /** A filled accent circle instead of a bare icon. */
  isProminent?: boolean;
}

export function PronunciationButton({
  word,
  isProminent = false,
}: PronunciationButtonProps): ReactElement {
  const colors = useColors();
  const { pronunciation } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => pronunciation.playWord(word) });
  const color = isProminent ? "onAccent" : "accent";
  return (
    <Touchable
      aria-label="Play pronunciation"
      aria-busy={isPending}
      style={[styles.button, isProminent && [styles.prominent, { backgroundColor: colors.accent }]]}
      onPress={() => mutate()}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name="volume-high" size={isProminent ? 28 : 24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  prominent: { width: sizes.cover, height: sizes.cover },
});
