import type { Page } from "@playwright/test";

import { addWords, expect, getButton, openTab, signIn, test } from "./fixtures";
import { waitForAnimations } from "./screenTour";

async function swipeWordRow(page: Page, wordText: string, distance: number) {
  const button = getButton(page, new RegExp(`^${wordText}`));
  await expect(button).not.toContainText("Finding");
  const row = (await button.boundingBox())!;
  const startX = row.x + row.width - 20;
  await page.mouse.move(startX, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - distance, row.y + row.height / 2, { steps: 10 });
  await page.mouse.up();
}

test("saved words get their meanings from the dictionary and survive a reload", async ({
  page,
}) => {
  await signIn(page);
  await getButton(page, "Add words").click();
  await page.getByLabel("Words or phrases").fill("resilient, candid, leverage, thrive");
  await getButton(page, "Add").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();
  await openTab(page, "Words");
  await getButton(page, /^resilient/).click();

  await expect(page.getByText("adjective · /\u2060rɪˈzɪljənt/")).toBeVisible();
});

test("swiping a row deletes its word", async ({ page }) => {
  await signIn(page);
  await addWords(page, "blunt, candid");
  await openTab(page, "Words");

  await swipeWordRow(page, "blunt", 200);

  await expect(page.getByText("Deleted “blunt”")).toBeVisible();
  await expect(page.getByPlaceholder("Search 1 word")).toBeVisible();
});

test("Undo after a swipe restores a row that opens its word", async ({ page }) => {
  await signIn(page);
  await addWords(page, "blunt, candid");
  await openTab(page, "Words");
  await swipeWordRow(page, "blunt", 200);

  await getButton(page, "Undo").click();
  await getButton(page, /^blunt/).click();

  await expect(page.getByRole("heading", { name: "blunt" })).toBeVisible();
});

test("under Reduce Motion, a short swipe does not open the word", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await signIn(page);
  await addWords(page, "blunt");
  await openTab(page, "Words");

  await swipeWordRow(page, "blunt", 50);

  await waitForAnimations(page);
  await expect(page).toHaveURL("/words");
});

test("a word saved on one device appears on another that is open", async ({ page, browser }) => {
  const loginName = await signIn(page);
  const otherPage = await browser.newPage();
  await signIn(otherPage, loginName);

  await addWords(otherPage, "wistful");

  await expect(getButton(page, "1 New")).toBeVisible();
  await otherPage.close();
});
