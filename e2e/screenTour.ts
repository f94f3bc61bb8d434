import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { expect, getButton, openTab, signIn } from "./fixtures";

type VisitScreen = (screenName: string) => Promise<void>;

const IMPORT_FILE = {
  name: "meeting notes.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    [
      "word,meaning",
      "serendipity,a lucky discovery",
      "ubiquitous,found everywhere",
      "candid,honest and direct",
      "24/7,all the time",
      "nuance,a small difference",
      "cut corners,do something badly to save time",
      "meticulous,very careful",
    ].join("\n"),
  ),
};

/** Signs a new demo learner in and calls `visitScreen` on each of the 14 screens and both sheets. */
export async function tourScreens(page: Page, visitScreen: VisitScreen) {
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible({ timeout: 100_000 });
  await visitScreen("sign-in");
  await signIn(page, `demo-${randomUUID().slice(0, 4)}`);
  await getButton(page, "Remind me").click();
  await tourVocabulary(page, visitScreen);
  await tourListening(page, visitScreen);
  await tourHome(page, visitScreen);
}

async function tourVocabulary(page: Page, visitScreen: VisitScreen) {
  await openTab(page, "Words");
  await expect(getButton(page, /^candid/)).toContainText("honest and open, even");
  await expect(page.getByRole("radio", { name: /^Learned [1-9]/ })).toBeVisible();
  await visitScreen("words");
  await getButton(page, /^resilient/).click();
  await expect(page.getByRole("heading", { name: "Examples" })).toBeVisible();
  await visitScreen("word-detail");
  await getButton(page, "Back").click();

  await getButton(page, "Add words").click();
  await page.getByLabel("Words or phrases").fill("serendipity, nuance, cut corners");
  await visitScreen("add-words");
  await getButton(page, "Import file").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose/).click();
  await (await fileChooser).setFiles(IMPORT_FILE);
  await expect(getButton(page, /^Add selected/)).toBeVisible();
  await visitScreen("import");
  await getButton(page, /^(Back|Close)$/).click();

  await openTab(page, "Topics");
  await visitScreen("topics");
  await getButton(page, /^Travel/).click();
  await expect(page.getByText(/^Tap \+ to save/)).toBeVisible();
  await visitScreen("topic-detail");
  await getButton(page, "Back").click();
  await openTab(page, "Progress");
  await expect(page.getByText("Learned each week")).toBeVisible();
  await visitScreen("progress");
}

async function tourListening(page: Page, visitScreen: VisitScreen) {
  await openTab(page, "Lessons");
  await expect(page.getByText(/Generating/)).toHaveCount(0, { timeout: 100_000 });
  await getButton(page, /^Download: Resilient/).click();
  await getButton(page, /^Resilient/).click();
  await expect(async () => {
    await getButton(page, "Next word").click();
    await expect(page.getByText("Word 2 of 5")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await getButton(page, "Forward 15 seconds").click();
  await visitScreen("player");
  await getButton(page, "Pause").click();
  await getButton(page, "Close player").click();

  await getButton(page, "New lesson").click();
  await getButton(page, "Add all").click();
  await expect(getButton(page, "Generate")).toBeEnabled();
  await visitScreen("create-lesson");
  await page.getByRole("radio", { name: /^5/ }).click();
  await getButton(page, "Generate").click();
  await expect(page.getByText(/^Generating/).last()).toBeVisible();
  await visitScreen("lessons");
}

async function tourHome(page: Page, visitScreen: VisitScreen) {
  await openTab(page, "Home");
  await visitScreen("home");
  await getButton(page, /^Review \d+/).click();
  await getButton(page, "Show meaning").click();
  await visitScreen("review");
  await getButton(page, "Close").click();
  await getButton(page, "Settings").click();
  await expect(getButton(page, "Upgrade")).toBeVisible();
  await visitScreen("settings");
  await getButton(page, "Upgrade").click();
  await expect(getButton(page, "Subscribe")).toBeVisible();
  await visitScreen("upgrade");
}

/** Waits until transitions, which last at most 250 ms, have ended. */
export function waitForAnimations(page: Page) {
  return page.waitForTimeout(600);
}
