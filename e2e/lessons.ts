import type { Page } from "@playwright/test";

import { addWords, expect, getButton } from "./fixtures";

export function getLessonRow(page: Page) {
  return getButton(page, /\d\swords.*(Ready|Downloaded)/);
}

/** Goes from Home to a Ready lesson on the Lessons tab. Suggestions hold at most five words. */
export async function generateLesson(page: Page, words: string[], targetMinutes: number) {
  await addWords(page, words.join(", "));
  await getButton(page, "Create lesson").click();
  await getButton(page, "Add all").click();
  await expect(page.getByText(`${words.length} of 3–10`)).toBeVisible();
  await page.getByRole("radio", { name: new RegExp(`^${targetMinutes}`) }).click();
  await getButton(page, "Generate").click();
  await expect(page.getByText(/^Generating/).last()).toBeVisible();
  await expect(getLessonRow(page)).toBeVisible({ timeout: 90_000 });
}
