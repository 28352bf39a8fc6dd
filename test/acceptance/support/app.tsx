import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../../src/App';
import type { AppState } from '../../../src/services/system';
import type { TestServices } from '../../fakes/createTestServices';
import { installApp, type Installation } from './installApp';
import './console';

const FRAME_MILLISECONDS = 16;
const MAX_FRAME_COUNT = 50;

let commitCount = 0;

// With fake timers, no test depends on the speed of the machine, and no toast expires early.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'performance'] });
});

/**
 * Advances frame by frame until React commits nothing. The fakes settle in microtasks, so the app
 * has then finished its work, and a test can also assert that something did not happen.
 */
export async function waitUntilIdle() {
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousCommitCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MILLISECONDS));
    if (commitCount === previousCommitCount) return;
  }
  throw new Error(`The app still renders after ${MAX_FRAME_COUNT} frames`);
}

/** Runs `emitEvent`, which makes a fake call the app, and waits for the app's reaction. */
export async function sendSystemEvent(emitEvent: () => unknown) {
  await act(emitEvent);
  await waitUntilIdle();
}

/** Runs the app's timers. The clock service, which gives the date, does not move. */
export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await waitUntilIdle();
}

export async function renderApp(services: TestServices) {
  await render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <App services={services} />
    </Profiler>,
  );
  await waitUntilIdle();
}

/** Installs the app on a new phone and opens it on Upcoming. */
export async function launchApp(installation?: Installation) {
  const services = await installApp(installation);
  await renderApp(services);
  return services;
}

export async function closeApp() {
  await screen.unmount();
  await waitUntilIdle();
}

export async function restartApp(services: TestServices) {
  await closeApp();
  await renderApp(services);
}

function setAppState(services: TestServices, state: AppState) {
  return sendSystemEvent(() => services.appLifecycle.setAppState(state));
}

/** Switches to another app and back, at the local time `returnTime` if given. */
export async function leaveAndReturn(services: TestServices, returnTime?: string) {
  await setAppState(services, 'background');
  if (returnTime) services.clock.setNow(returnTime);
  await setAppState(services, 'active');
}

/** The local times of the notifications that the operating system holds. */
export function listNotificationTimes({ notificationScheduler }: TestServices) {
  return notificationScheduler.pendingRequests.map(({ fireAt }) =>
    fireAt.toFormat('yyyy-MM-dd HH:mm'),
  );
}
