import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from 'expo';

import type { PermissionStatus } from '../services/system';

/**
 * Android reports the status `denied` while it can still show the prompt: after a first refusal,
 * and for notifications even before the first request.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === ExpoPermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}
