import type { AuthenticationResult, Authenticator } from '../../src/services/system';

interface FakeAuthenticator extends Authenticator {
  isAppSwitcherProtected: boolean;
  /** Applies to every following prompt. The initial result is `success`. */
  setResult(result: AuthenticationResult): void;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  let promptResult: AuthenticationResult = 'success';
  const authenticator: FakeAuthenticator = {
    authenticateUser: async () => promptResult,
    async setAppSwitcherProtection(isEnabled) {
      authenticator.isAppSwitcherProtected = isEnabled;
    },

    isAppSwitcherProtected: false,
    setResult(result) {
      promptResult = result;
    },
  };
  return authenticator;
}
