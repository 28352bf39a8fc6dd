import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/Services';
import type { AppState } from '../services/system';

export function useAppStateListener(listener: (state: AppState) => void): void {
  const { appLifecycle } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribeToAppState((state) => handleChange(state)), [appLifecycle]);
}
