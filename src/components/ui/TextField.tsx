import { type ComponentType, type ReactElement, type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { radii, sizes, spacing, textVariants } from "@/theme/tokens";
import { createThemedStyles, useColors } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where an icon and a placeholder explain the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  accessory?: ReactNode;
  errorMessages?: string[];
  /** A sheet passes its own input, which moves the sheet above the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  accessory,
  errorMessages = [],
  Input = TextInput,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, errorMessages[0] && styles.invalid]}>
        {icon && <Icon name={icon} size={22} color={isFocused ? "accent" : "textMuted"} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {accessory}
      </View>
      {errorMessages.map((message) => (
        <Text key={message} role="alert" variant="caption" color="danger">
          {message}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: "top" },
}));
