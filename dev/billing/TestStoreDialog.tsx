import { ListItem } from "@/components/ui/ListItem";
import type { ReactElement } from "react";
import { createStore, useStore } from "zustand";

import { DevDialog } from "../DevDialog";
import type { PurchaseStatus } from "./fakeBilling";

const dialogStore = createStore<{ resolvePurchase: ((status: PurchaseStatus) => void) | null }>(
  () => ({
    resolvePurchase: null,
  }),
);

export function showTestStoreDialog(): Promise<PurchaseStatus> {
  return new Promise<PurchaseStatus>((resolvePurchase) =>
    dialogStore.setState({ resolvePurchase }),
  ).finally(() => dialogStore.setState({ resolvePurchase: null }));
}

export function TestStoreDialog(): ReactElement | null {
  const resolvePurchase = useStore(dialogStore, (state) => state.resolvePurchase);
  if (!resolvePurchase) return null;
  return (
    <DevDialog title="Test store" onCancel={() => resolvePurchase("cancelled")}>
      <ListItem icon="check" title="Pay" onPress={() => resolvePurchase("purchased")} />
      <ListItem
        icon="clock-outline"
        title="Leave pending"
        onPress={() => resolvePurchase("pending")}
      />
      <ListItem icon="close" title="Decline the card" onPress={() => resolvePurchase("failed")} />
    </DevDialog>
  );
}
