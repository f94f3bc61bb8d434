import { expect, getButton, openTab, signIn, test } from "./fixtures";

test("a long press on a topic word copies it without saving it", async ({ context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(page);
  await openTab(page, "Topics");
  await getButton(page, /^Job interviews/).click();

  await getButton(page, /^Add candid/).click({ delay: 1000 });

  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("candid");
  await expect(getButton(page, /^Add candid/)).toBeVisible();
});

test("a word from a UTF-16 file gets its definition and keeps its note", async ({ page }) => {
  const buffer = Buffer.from("\ufeffEnglish\tPolski\r\nthrive\tkwitnąć\r\n", "utf16le");
  await signIn(page);
  await openTab(page, "Words");
  await getButton(page, "Add words").click();
  await getButton(page, "Import file").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  await (await fileChooser).setFiles({ name: "words.txt", mimeType: "text/plain", buffer });

  await getButton(page, "Add selected").click();
  await getButton(page, /^thrive/).click();

  await expect(page.getByRole("heading", { name: "Examples" })).toBeVisible();
  await expect(page.getByText("kwitnąć").filter({ visible: true })).toBeVisible();
});
