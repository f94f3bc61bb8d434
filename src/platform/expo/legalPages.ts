import { openBrowserAsync } from "expo-web-browser";

import type { LegalPage, LegalPages } from "../adapters";

export function createLegalPages(urls: Record<LegalPage, string>): LegalPages {
  return {
    async open(page) {
      await openBrowserAsync(urls[page]);
    },
  };
}
