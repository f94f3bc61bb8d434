import type { ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";

import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Button } from "./Button";
import { Text } from "./Text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Visible for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal aria-label={title} transparent statusBarTranslucent onRequestClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.container}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, justifyContent: "center", padding: spacing.xl },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
}));
