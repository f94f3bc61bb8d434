import { ListItem } from "@/components/ui/ListItem";
import { TextField } from "@/components/ui/TextField";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { DevDialog } from "../DevDialog";
import { testLoginStore } from "./testLoginProvider";

/** Stands in for the identity provider's sign-in page. */
export function TestLoginDialog(): ReactElement | null {
  const finish = useStore(testLoginStore, (state) => state.finish);
  const [loginName, setLoginName] = useState("");
  if (!finish) return null;
  return (
    <DevDialog title="Test sign-in" onCancel={() => finish(null)}>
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
    </DevDialog>
  );
}
