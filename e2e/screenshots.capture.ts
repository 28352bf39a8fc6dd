import { expect, test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import { ALL_TOURS } from './tours/allTours';
import { runTour } from './tours/Tour';

/** Covers the animations that JavaScript drives, which the browser does not list. */
const SETTLE_MILLISECONDS = 400;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const MAIN_TOURS = ALL_TOURS.filter(({ isMain }) => isMain);

const VARIANTS = [
  { language: 'en', tours: ALL_TOURS, ...LARGE_PHONE },
  { language: 'de', tours: ALL_TOURS, ...SMALL_PHONE },
  { language: 'fr', tours: MAIN_TOURS, ...LARGE_PHONE },
  { language: 'it', tours: MAIN_TOURS, ...LARGE_PHONE },
] as const;

for (const { language, tours, viewport, insets } of VARIANTS) {
  for (const tour of tours) {
    test(`${language} ${tour.name}`, async ({ page, context }) => {
      test.slow();
      await page.setViewportSize(viewport);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await runTour(new AppDriver(page, language), tour, async (stateName, colorScheme) => {
        await expect(page.locator('[aria-hidden=true][aria-busy=true]')).toHaveCount(0);
        await page.waitForTimeout(SETTLE_MILLISECONDS);
        await page.screenshot({
          path: `screenshots/${language}-${viewport.width}-${colorScheme}/${tour.name}-${stateName}.png`,
        });
      });
    });
  }
}
