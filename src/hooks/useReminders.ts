import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { REMINDER_OFFER_ANSWER } from "@/storage/reminderRepository";

import { useStoredValue } from "./useLocalQuery";
import { useServices } from "./useServices";

interface ReminderPermission {
  /** "declined" means that the learner declined the app's offer, without a system dialog. */
  status: "loading" | "unasked" | "declined" | "denied" | "granted";
  requestPermission(): void;
  declineOffer(): void;
  openSystemSettings(): void;
}

export function useReminderPermission(): ReminderPermission {
  const { adapters, reminders } = useServices();
  const permission = useStore(reminders.store, (state) => state.permission);
  const offerAnswer = useStoredValue(REMINDER_OFFER_ANSWER);
  const { mutate } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  function getStatus(): ReminderPermission["status"] {
    if (permission === null || offerAnswer === undefined) return "loading";
    if (permission !== "requestable") return permission;
    // Android keeps the permission requestable after the first refusal in its dialog.
    return offerAnswer === "accepted" ? "denied" : (offerAnswer ?? "unasked");
  }

  return {
    status: getStatus(),
    requestPermission: () => mutate(() => reminders.requestPermission()),
    declineOffer: () => mutate(() => reminders.declineOffer()),
    openSystemSettings: () => mutate(() => adapters.reminderScheduler.openSystemSettings()),
  };
}
