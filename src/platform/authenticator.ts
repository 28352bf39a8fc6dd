import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Authenticator } from '../services/system';
import { setAppSwitcherProtection } from './appSwitcherProtection';

export const authenticator: Authenticator = {
  async authenticateUser(promptMessage) {
    // Android drops a prompt that is requested in the background, without a callback. The library
    // then refuses every later prompt until the dropped one is cancelled.
    if (Platform.OS === 'android') await cancelAuthenticate();

    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'success';

    // The error codes are ambiguous: `not_available` also describes a busy sensor on a device that
    // has a passcode, which must not unlock the app.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'unavailable' : 'failure';
  },

  setAppSwitcherProtection,
};
