import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../services/system';
import { setAppSwitcherProtection } from './appSwitcherProtection';

export const authenticator: Authenticator = {
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'success';

    // The error codes are ambiguous: `not_available` also describes a busy sensor on a device that
    // has a passcode, which must not unlock the app.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'unavailable' : 'failure';
  },

  setAppSwitcherProtection,
};
