import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./fixtures";
import { tourScreens, waitForAnimations } from "./screenTour";

const DISPLAYS = [
  { colorScheme: "light", viewport: { width: 390, height: 844 } },
  { colorScheme: "dark", viewport: { width: 320, height: 568 } },
] as const;

for (const { colorScheme, viewport } of DISPLAYS) {
  test(`no screen has a serious violation in ${colorScheme} at ${viewport.width} points`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    const violations: string[] = [];
    async function recordViolations(screenName: string) {
      await waitForAnimations(page);
      // The app has no frames, so axe needs no second page to merge its results.
      const results = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of results.violations) {
        if (impact !== "serious" && impact !== "critical") continue;
        violations.push(`${screenName}: ${id}: ${nodes[0]?.html}`);
      }
    }

    await tourScreens(page, recordViolations);
    await page.goto("/licences");
    await expect(page.getByText("WordNet 3.0")).toBeVisible();
    await recordViolations("licences");

    expect(violations).toEqual([]);
  });
}
