import { test } from "./fixtures";
import { tourScreens, waitForAnimations } from "./screenTour";

for (const colorScheme of ["light", "dark"] as const) {
  test(`writes screenshots/${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tourScreens(page, async (screenName) => {
      await waitForAnimations(page);
      await page.screenshot({ path: `screenshots/${colorScheme}/${screenName}.png` });
    });
  });
}
