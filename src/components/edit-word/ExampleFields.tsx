import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { WORD_FIELD_LIMITS } from "@/domain/word";

interface ExampleFieldsProps {
  examples: string[];
  onChange(examples: string[]): void;
}

export function ExampleFields({ examples, onChange }: ExampleFieldsProps): ReactElement {
  return (
    <>
      {examples.map((example, index) => (
        <TextField
          key={index}
          label={`Example ${index + 1}`}
          placeholder="A sentence with this word"
          multiline
          maxLength={WORD_FIELD_LIMITS.exampleLength}
          value={example}
          onChangeText={(text) =>
            onChange(examples.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          accessory={
            <IconButton
              icon="close"
              iconSize={20}
              color="textMuted"
              label={`Remove example ${index + 1}`}
              onPress={() => onChange(examples.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      {examples.length < WORD_FIELD_LIMITS.exampleCount && (
        <Button
          label="Add an example"
          icon="plus"
          variant="soft"
          onPress={() => onChange([...examples, ""])}
        />
      )}
    </>
  );
}
