import type { PermissionService, PermissionStatus } from '../../src/services/system';
import { getScenario, updateScenario } from '../scenario';

const PERMISSION_NAMES = ['camera', 'notifications'] as const;
type PermissionName = (typeof PERMISSION_NAMES)[number];

function getStatus(name: PermissionName): PermissionStatus {
  if (getScenario()[name] === 'denied') return 'denied';
  return localStorage.getItem(`permission.${name}`) === 'granted' ? 'granted' : 'undetermined';
}

function storeGrant(name: PermissionName): void {
  localStorage.setItem(`permission.${name}`, 'granted');
}

/** The user accepts the system prompt, unless the scenario denies the permission. */
export function createPermissionService(name: PermissionName): PermissionService {
  return {
    getPermission: async () => getStatus(name),
    async requestPermission() {
      storeGrant(name);
      return getStatus(name);
    },
  };
}

export function grantAllPermissions(): void {
  for (const name of PERMISSION_NAMES) {
    updateScenario({ [name]: undefined });
    storeGrant(name);
  }
}
