import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListItem } from "@/components/ui/ListItem";
import { formatCount } from "@/domain/formatting";
import { useStoredValue } from "@/hooks/useLocalQuery";
import { useServices, useSessionManager } from "@/hooks/useServices";
import { ACCOUNT } from "@/storage/storedValues";

import { SettingsSection } from "./SettingsSection";

export function AccountSection(): ReactElement {
  const sessionManager = useSessionManager();
  const { synchronizer, toasts } = useServices();
  const account = useStoredValue(ACCOUNT);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const flushOutbox = useMutation({ mutationFn: () => synchronizer.flushOutbox() });
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });
  const deleteAccount = useMutation({
    mutationFn: () => sessionManager.deleteAccount(),
    onSuccess: () => toasts.show("Your account is deleted."),
    onSettled: () => setIsConfirmingDeletion(false),
  });

  return (
    <>
      <SettingsSection title="Account">
        <ListItem
          title="Sign out"
          subtitle={
            flushOutbox.isPending ? "Saving your changes…" : (account?.user.email ?? undefined)
          }
          disabled={flushOutbox.isPending}
          onPress={() => flushOutbox.mutate()}
        />
        <ListItem
          title="Delete account"
          color="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </SettingsSection>
      {flushOutbox.isSuccess && (
        <ConfirmDialog
          title="Sign out?"
          message={describeSignOut(flushOutbox.data)}
          confirmLabel={flushOutbox.data > 0 ? "Sign out anyway" : "Sign out"}
          isDestructive={flushOutbox.data > 0}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={flushOutbox.reset}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete your account?"
          message="This erases all your words, lessons and progress, on every device. You can't undo it. If you pay for Premium, you must also cancel it in your app store."
          confirmLabel="Delete everything"
          isBusy={deleteAccount.isPending}
          onConfirm={() => deleteAccount.mutate()}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

function describeSignOut(unsyncedCount: number): string {
  if (unsyncedCount === 0) {
    return "Your words and lessons are safe in your account. Downloads and reminders will be removed from this phone.";
  }
  return `You will lose ${formatCount(unsyncedCount, "change")} that we couldn't save to your account yet. Go online first to keep everything.`;
}
