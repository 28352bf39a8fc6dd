import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSettings } from '../hooks/appState';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useLocale } from '../i18n/useLocale';
import { useServices } from '../services/Services';

/** Pickers and share sheets send the app to the background, and must not lock it each time. */
const RELOCK_TIMEOUT_MILLISECONDS = 60_000;

interface AppLock {
  /** Also false in the background, where it is not yet known whether the timeout will pass. */
  isUnlocked: boolean;
  unlockApp: () => Promise<void>;
}

export function useAppLock(): AppLock {
  const { t } = useLocale();
  const { appLifecycle, authenticator, clock } = useServices();
  const { appLockOn } = useSettings();
  const [isLocked, setIsLocked] = useState(appLockOn);
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundStartRef = useRef<number | null>(null);

  function unlockApp(): Promise<void> {
    return authenticator.authenticateUser(t('shell.lock.prompt')).then((result) => {
      // Without a passcode nobody can authenticate, and the owner must still reach the documents.
      if (result !== 'failure') setIsLocked(false);
    });
  }

  useAppStateListener((state) => {
    const now = clock.getNow().toMillis();
    if (state === 'background') {
      backgroundStartRef.current ??= now;
      setIsInBackground(true);
    }
    if (state === 'active' && backgroundStartRef.current !== null) {
      // The absolute value keeps a clock that was set back from skipping the lock.
      const hasTimedOut = Math.abs(now - backgroundStartRef.current) >= RELOCK_TIMEOUT_MILLISECONDS;
      if (appLockOn && hasTimedOut) setIsLocked(true);
      backgroundStartRef.current = null;
      setIsInBackground(false);
    }
  });

  const promptUser = useEffectEvent(() => {
    Keyboard.dismiss();
    unlockApp().catch(console.warn);
  });
  useEffect(() => {
    if (isLocked) promptUser();
  }, [isLocked]);

  useEffect(() => {
    authenticator.setAppSwitcherProtection(appLockOn).catch(console.warn);
  }, [appLockOn, authenticator]);

  // Android Back must not reach the screens under the lock.
  useEffect(
    () => (isLocked ? appLifecycle.subscribeToBackPress(noop) : undefined),
    [appLifecycle, isLocked],
  );

  return { isUnlocked: !isLocked && !(appLockOn && isInBackground), unlockApp };
}
