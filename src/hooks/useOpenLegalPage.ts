import { useMutation } from "@tanstack/react-query";

import type { LegalPage } from "@/platform/adapters";

import { useServices } from "./useServices";

/** A failure, such as a phone without a browser, shows a toast. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { legalPages } = useServices().adapters;
  return useMutation({ mutationFn: (page: LegalPage) => legalPages.open(page) }).mutate;
}
