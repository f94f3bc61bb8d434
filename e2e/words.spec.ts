import { addWords, expect, getButton, openTab, signIn, test } from "./fixtures";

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

  await expect(page.getByText("adjective · /rɪˈzɪljənt/")).toBeVisible();
});

test("swiping a row deletes its word", async ({ page }) => {
  await signIn(page);
  await addWords(page, "blunt, candid");
  await openTab(page, "Words");
  await expect(getButton(page, /^blunt/)).not.toContainText("Finding");
  const row = (await getButton(page, /^blunt/).boundingBox())!;

  await page.mouse.move(row.x + row.width - 20, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + row.height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText("Deleted “blunt”")).toBeVisible();
  await expect(page.getByPlaceholder("Search 1 word")).toBeVisible();
});

test("a word saved on one device appears on another that is open", async ({ page, browser }) => {
  const loginName = await signIn(page);
  const otherPage = await browser.newPage();
  await signIn(otherPage, loginName);

  await addWords(otherPage, "wistful");

  await expect(getButton(page, "1 New")).toBeVisible();
  await otherPage.close();
});
