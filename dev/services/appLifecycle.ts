import { delay } from 'es-toolkit/promise/delay';

import { createFakeAppLifecycle } from '../../test/fakes/appLifecycle';

const BACKGROUND_MILLISECONDS = 300;

export const appLifecycle = createFakeAppLifecycle();

/** A hidden tab is the app in the background, and Escape is Android Back. */
export function forwardBrowserEvents(): void {
  document.addEventListener('visibilitychange', () => {
    appLifecycle.setAppState(document.hidden ? 'background' : 'active');
  });
  // A focused TextInput stops key events from bubbling.
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') appLifecycle.pressBack();
    },
    { capture: true },
  );
}

/** The user switches to another app and returns. */
export async function simulateAppSwitch(): Promise<void> {
  appLifecycle.setAppState('background');
  await delay(BACKGROUND_MILLISECONDS);
  appLifecycle.setAppState('active');
}
