import { ListItem } from "@/components/ui/ListItem";
import { TextField } from "@/components/ui/TextField";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { DevDialog } from "../DevDialog";
import { testLoginStore } from "./testLoginProvider";

/** Stands in for the identity provider's sign-in page. */
export function TestLoginDialog(): ReactElement | null {
  const resolveLogin = useStore(testLoginStore, (state) => state.resolveLogin);
  const [loginName, setLoginName] = useState("");
  if (!resolveLogin) return null;
  return (
    <DevDialog title="Test sign-in" onCancel={() => resolveLogin(null)}>
      <ListItem
        icon="account-outline"
        title="New learner"
        subtitle="Starts empty"
        onPress={() => resolveLogin("learner")}
      />
      <ListItem
        icon="account-star-outline"
        title="Demo learner"
        subtitle="Has words, lessons and progress"
        onPress={() => resolveLogin("demo")}
      />
      <TextField
        label="Another login name"
        autoCapitalize="none"
        returnKeyType="go"
        value={loginName}
        onChangeText={(text) => setLoginName(text.toLowerCase().replace(/[^a-z0-9-]/g, "-"))}
        onSubmitEditing={() => resolveLogin(loginName || null)}
      />
    </DevDialog>
  );
}
