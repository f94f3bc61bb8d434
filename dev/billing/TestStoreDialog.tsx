import { ListItem } from "@/components/ui/ListItem";
import type { ReactElement } from "react";
import { createStore, useStore } from "zustand";

import { DevDialog } from "../DevDialog";
import type { PurchaseStatus } from "./fakeBilling";

const dialogStore = createStore<{ finish: ((status: PurchaseStatus) => void) | null }>(() => ({
  finish: null,
}));

export function showTestStoreDialog(): Promise<PurchaseStatus> {
  return new Promise<PurchaseStatus>((finish) => dialogStore.setState({ finish })).finally(() =>
    dialogStore.setState({ finish: null }),
  );
}

export function TestStoreDialog(): ReactElement | null {
  const finish = useStore(dialogStore, (state) => state.finish);
  if (!finish) return null;
  return (
    <DevDialog title="Test store" onCancel={() => finish("cancelled")}>
      <ListItem icon="check" title="Pay" onPress={() => finish("purchased")} />
      <ListItem icon="clock-outline" title="Leave pending" onPress={() => finish("pending")} />
      <ListItem icon="close" title="Decline the card" onPress={() => finish("failed")} />
    </DevDialog>
  );
}
