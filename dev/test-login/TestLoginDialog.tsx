import { type ReactElement, useState } from "react";
import { KeyboardAvoidingView, Modal } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { testLoginStore } from "./testLoginProvider";

/** Stands in for the identity provider's sign-in page. */
export function TestLoginDialog(): ReactElement | null {
  const styles = useStyles();
  const finish = useStore(testLoginStore, (state) => state.finish);
  const [loginName, setLoginName] = useState("");
  if (!finish) return null;
  return (
    <Modal aria-label="Test sign-in" transparent onRequestClose={() => finish(null)}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="heading">Test sign-in</Text>
          <ListItem
            icon="account-outline"
            title="New learner"
            subtitle="Starts empty"
            onPress={() => finish("learner")}
          />
          <ListItem
            icon="account-star-outline"
            title="Demo learner"
            subtitle="Has words, lessons and progress"
            onPress={() => finish("demo")}
          />
          <TextField
            label="Another login name"
            autoCapitalize="none"
            returnKeyType="go"
            value={loginName}
            onChangeText={(text) => setLoginName(text.toLowerCase().replace(/[^a-z0-9-]/g, "-"))}
            onSubmitEditing={() => finish(loginName || null)}
          />
          <Button label="Cancel" variant="link" onPress={() => finish(null)} />
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: colors.scrim },
  dialog: { margin: spacing.xl, padding: spacing.xl },
}));
