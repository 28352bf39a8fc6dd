import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';
import { ALL_TOURS } from './tours/allTours';
import { runTour } from './tours/Tour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A half-faded sheet would fail the contrast check.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const tour of ALL_TOURS) {
  test(`the ${tour.name} screens have no WCAG violation in either theme`, async ({ page }) => {
    test.slow();
    await runTour(new AppDriver(page), tour, async (stateName, colorScheme) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_TAGS)
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(findings, `${stateName}, ${colorScheme}`).toEqual([]);
    });
  });
}
