import { useMutation } from "@tanstack/react-query";

import { useServices } from "./useServices";

/** Returns a function that copies text and confirms it with a haptic tick and a toast. */
export function useCopyText(): (text: string) => void {
  const { adapters, toasts } = useServices();
  return useMutation({
    mutationFn: (text: string) => adapters.clipboard.setText(text),
    onSuccess() {
      adapters.haptics.playTick();
      toasts.show("Copied");
    },
  }).mutate;
}
