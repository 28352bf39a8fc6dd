import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import type { ActionContext } from '../actions/ActionContext';
import { loadSettings } from '../actions/loadSettings';
import { startApp } from '../actions/startApp';
import { DatabaseTooNewError } from '../database/migrateDatabase';
import { createDefaultSettings, type Settings } from '../domain/settings';
import { useServices, type Services } from '../services/Services';
import { FONTS } from '../theme/typography';
import { Appearance } from './Appearance';
import { AppStateProvider } from './AppStateProvider';
import { FailureScreen, type Failure } from './FailureScreen';
import { RunningApp } from './RunningApp';

type Launch = { context: ActionContext; settings: Settings } | { failure: Failure };

async function launchApp(services: Services): Promise<Launch> {
  // Without Inter, the system font is used.
  const fontLoading = loadFonts(FONTS).catch(console.warn);
  try {
    const context = await startApp(services);
    return { context, settings: await loadSettings(context) };
  } catch (error) {
    console.warn(error);
    return { failure: error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'startup' };
  } finally {
    await fontLoading;
  }
}

/** Keeps the splash screen up until the app or its failure can be shown. */
export function Launcher(): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    const launching = launchApp(services);
    void launching.then(setLaunch);
    return () => {
      void launching.then(async (result) => {
        if ('context' in result) await result.context.database.close();
      });
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (launch) services.appLifecycle.hideSplashScreen();
  }, [launch, services]);

  function retryLaunch(): void {
    setLaunch(null);
    setAttemptCount(attemptCount + 1);
  }

  if (!launch) return null;
  if ('failure' in launch) {
    return (
      <Appearance settings={createDefaultSettings(services.deviceInfo.getLocale())}>
        <FailureScreen failure={launch.failure} onRetry={retryLaunch} />
      </Appearance>
    );
  }
  return (
    <AppStateProvider context={launch.context} initialSettings={launch.settings}>
      <RunningApp />
    </AppStateProvider>
  );
}
