import type { AuthenticationResult, Authenticator } from '../../src/services/system';

interface FakeAuthenticator extends Authenticator {
  promptMessages: string[];
  isAppSwitcherProtected: boolean;
  /** Applies to every following prompt. The initial result is `success`. */
  setResult(result: AuthenticationResult): void;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  let promptResult: AuthenticationResult = 'success';
  const authenticator: FakeAuthenticator = {
    async authenticateUser(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return promptResult;
    },
    async setAppSwitcherProtection(isEnabled) {
      authenticator.isAppSwitcherProtected = isEnabled;
    },

    promptMessages: [],
    isAppSwitcherProtected: false,
    setResult(result) {
      promptResult = result;
    },
  };
  return authenticator;
}
