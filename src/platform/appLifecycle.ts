import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, BackHandler } from 'react-native';

import type { AppLifecycle } from '../services/system';

export const appLifecycle: AppLifecycle = {
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },

  subscribeToBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  hideSplashScreen() {
    SplashScreen.hide();
  },

  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
};
