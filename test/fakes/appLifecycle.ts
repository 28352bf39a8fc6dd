import type { ThemePreference } from '../../src/domain/settings';
import type { AppLifecycle, AppState } from '../../src/services/system';

interface FakeAppLifecycle extends AppLifecycle {
  isSplashScreenVisible: boolean;
  colorScheme: ThemePreference;
  setAppState(state: AppState): void;
  /** Returns whether a listener consumed the event. React Navigation does not receive it. */
  pressBack(): boolean;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const stateListeners = new Set<(state: AppState) => void>();
  const backListeners = new Set<() => void>();
  const appLifecycle: FakeAppLifecycle = {
    subscribeToAppState(listener) {
      stateListeners.add(listener);
      return () => void stateListeners.delete(listener);
    },
    subscribeToBackPress(listener) {
      backListeners.add(listener);
      return () => void backListeners.delete(listener);
    },
    hideSplashScreen() {
      appLifecycle.isSplashScreenVisible = false;
    },
    setColorScheme(colorScheme) {
      appLifecycle.colorScheme = colorScheme;
    },

    isSplashScreenVisible: true,
    colorScheme: 'system',
    setAppState(state) {
      for (const listener of [...stateListeners]) listener(state);
    },
    pressBack() {
      const newestListener = [...backListeners].at(-1);
      newestListener?.();
      return newestListener !== undefined;
    },
  };
  return appLifecycle;
}
