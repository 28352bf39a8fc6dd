import type { PermissionService, PermissionStatus } from '../../src/services/system';

export interface FakePermission extends PermissionService {
  /** The user's answer to each system prompt that was shown. */
  permissionPrompts: PermissionStatus[];
  isGranted(): boolean;
  /** `promptAnswer`, by default `granted`, applies while `status` is `undetermined`. */
  setPermission(status: PermissionStatus, promptAnswer?: PermissionStatus): void;
}

/** Starts as `granted`. */
export function createFakePermission(): FakePermission {
  const permissionPrompts: PermissionStatus[] = [];
  let currentStatus: PermissionStatus = 'granted';
  let nextAnswer: PermissionStatus = 'granted';
  return {
    getPermission: async () => currentStatus,
    async requestPermission() {
      if (currentStatus !== 'undetermined') return currentStatus;
      currentStatus = nextAnswer;
      permissionPrompts.push(nextAnswer);
      return currentStatus;
    },

    permissionPrompts,
    isGranted: () => currentStatus === 'granted',
    setPermission(status, promptAnswer = 'granted') {
      currentStatus = status;
      nextAnswer = promptAnswer;
    },
  };
}
