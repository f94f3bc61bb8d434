import type { ReactElement } from "react";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search"
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textMuted"
            label="Clear search"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
