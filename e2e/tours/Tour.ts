import type { AppDriver } from '../support/AppDriver';

/** Waits until `expectedText` is visible, then takes a screenshot or runs an accessibility check. */
type InspectState = (stateName: string, expectedText: string) => Promise<void>;

/** A sequence of user actions that visits related screens and states. */
export interface Tour {
  name: string;
  /** The preview's query parameters. */
  query: string;
  /** Main tours are also captured in French and Italian. */
  isMain?: boolean;
  run: (app: AppDriver, inspectState: InspectState) => Promise<void>;
}

/** Calls `inspect` at each state of `tour`, once in each theme. */
export async function runTour(
  app: AppDriver,
  tour: Tour,
  inspect: (stateName: string, colorScheme: 'light' | 'dark') => Promise<void>,
) {
  await app.openApp(tour.query);
  await tour.run(app, async (stateName, expectedText) => {
    await app.findText(expectedText).waitFor();
    for (const colorScheme of ['dark', 'light'] as const) {
      await app.page.emulateMedia({ colorScheme });
      await app.waitForAnimations();
      await inspect(stateName, colorScheme);
    }
  });
}
