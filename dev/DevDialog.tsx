import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal } from "react-native";

interface DevDialogProps {
  title: string;
  onCancel(): void;
  children: ReactNode;
}

/** The frame of a dialog that stands in for another company's screen. */
export function DevDialog({ title, onCancel, children }: DevDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal aria-label={title} transparent onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="heading">{title}</Text>
          {children}
          <Button label="Cancel" variant="link" onPress={onCancel} />
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: colors.scrim },
  dialog: { margin: spacing.xl, padding: spacing.xl },
}));
