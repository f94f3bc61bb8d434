import type { Page } from "@playwright/test";

import { API_URL } from "./environment";
import { expect, getButton, openTab, signIn, test } from "./fixtures";
import { generateLesson, getLessonRow } from "./lessons";

/** expo-audio keeps its elements out of the document, so the page records the one that plays. */
async function recordAudioElement(page: Page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { audioElement: this });
      return play.call(this);
    };
  });
}

function getAudioState(page: Page) {
  return page.evaluate(() => {
    const { audioElement } = window as { audioElement?: HTMLMediaElement };
    const { currentTime = 0, playbackRate, preservesPitch, paused, src } = audioElement ?? {};
    return { currentTime, playbackRate, preservesPitch, paused, src };
  });
}

async function expectAudioToAdvance(page: Page) {
  const { currentTime } = await getAudioState(page);
  await expect
    .poll(async () => (await getAudioState(page)).currentTime)
    .toBeGreaterThan(currentTime + 1);
}

test.beforeEach(async ({ page }) => {
  await recordAudioElement(page);
  await signIn(page);
  await generateLesson(page, ["resilient", "candid", "leverage", "thrive"], 5);
});

test("acceptance check 8: a generated lesson becomes Ready and plays at 1.5×", async ({ page }) => {
  await getLessonRow(page).click();
  await getButton(page, "Speed, 1×").click();
  await page.getByRole("radio", { name: "1.5×" }).click();
  await expectAudioToAdvance(page);

  expect(await getAudioState(page)).toMatchObject({ playbackRate: 1.5, preservesPitch: true });
  await getButton(page, "Next word").click();
  await getButton(page, "Next word").click();
  await expect(page.getByText(/^Word [23] of 4$/)).toBeVisible();
  await expect(page.locator("[aria-current=true]")).toBeInViewport();
});

test("acceptance check 10: a downloaded lesson plays offline, also after a restart", async ({
  context,
  page,
}) => {
  await getButton(page, /^Download: /).click();
  await expect(getButton(page, /^Remove download: /)).toBeVisible();
  // The browser needs the bundle from Metro, so only the API is unreachable during the restart.
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await openTab(page, "Lessons");
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await getLessonRow(page).click();
  await expectAudioToAdvance(page);

  expect((await getAudioState(page)).src).toMatch(/^blob:/);
  await expect(page.locator("[aria-current=true]")).toBeVisible();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", /^[1-9]/);
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toMatch(/and 2 more$/);
});
