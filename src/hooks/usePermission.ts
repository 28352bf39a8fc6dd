import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/Services';
import type { PermissionStatus } from '../services/system';

/** These queries are refetched on return to the foreground, as from the system settings. */
export const PERMISSION_KEY = 'permission';

interface Permission {
  /** Undefined while it loads. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, if the system still shows it. */
  requestPermission: () => Promise<void>;
}

export function usePermission(serviceName: 'camera' | 'notificationScheduler'): Permission {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = [PERMISSION_KEY, serviceName];
  const { data: status } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await service.requestPermission());
  }

  return { status, requestPermission };
}
