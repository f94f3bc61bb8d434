import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/Text";
import { splitAtWordForms } from "@/domain/highlighting";
import type { Word } from "@/domain/word";

interface ExampleTextProps extends Omit<TextProps, "children"> {
  word: Word;
  example: string;
}

export function ExampleText({ word, example, ...props }: ExampleTextProps): ReactElement {
  const forms = [word.text, word.headword, ...(word.entry?.forms ?? [])];
  return (
    <Text {...props}>
      {splitAtWordForms(example, forms).map((segment, index) =>
        segment.isWordForm ? (
          <Text key={index} variant="label" color="accent">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
