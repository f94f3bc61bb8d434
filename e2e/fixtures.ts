import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";

/** Notices about the environment: failed requests, software rendering and Reduce Motion. */
const BROWSER_NOTICE_PATTERN =
  /^Failed to load resource|^WebSocket|GL Driver Message|Reduced motion setting/;

/** Fails a test in which the app logs a warning or an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    // Without Fast Refresh, saving a file during a run cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !BROWSER_NOTICE_PATTERN.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true }).last();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function signIn(page: Page, loginName = `e2e-${randomUUID()}`) {
  await page.goto("/");
  await getButton(page, "Sign in").click({ timeout: 100_000 });
  await page.getByLabel("Another login name").fill(loginName);
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Settings")).toBeVisible();
  return loginName;
}

export async function addWords(page: Page, text: string) {
  await page.getByLabel("Add a word").fill(text);
  await page.keyboard.press("Enter");
  await expect(page.getByText(/^\d+ added/)).toBeVisible();
}
