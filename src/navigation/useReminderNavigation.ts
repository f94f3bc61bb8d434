import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/useServices";

/** Opens the Review card of a tapped reminder. Call it from a screen of the root stack. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const tappedWordId = useStore(reminders.store, (state) => state.tappedWordId);

  useEffect(() => {
    if (tappedWordId === null) return;
    reminders.clearTap();
    // An open Review screen may hold a finished round of the same word, so it is replaced.
    const isReviewOpen = navigation.getState()?.routes.at(-1)?.name === "Review";
    const createAction = isReviewOpen ? StackActions.replace : StackActions.push;
    navigation.dispatch(createAction("Review", { wordIds: [tappedWordId] }));
  }, [navigation, reminders, tappedWordId]);
}
