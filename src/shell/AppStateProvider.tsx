import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { ActionContext } from '../actions/ActionContext';
import { loadSettings } from '../actions/loadSettings';
import type { Settings } from '../domain/settings';
import { ActionsContext, SettingsContext, TodayContext } from '../hooks/appState';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { DATABASE_KEY } from '../hooks/useDatabaseQuery';
import { createDraftStore, DraftStoreContext } from '../hooks/useDrafts';
import { PERMISSION_KEY } from '../hooks/usePermission';
import { Appearance } from './Appearance';
import { useMaintenance } from './useMaintenance';

function createQueryClient(): QueryClient {
  // Results are not kept for closed screens, so a screen never opens on outdated data.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

interface AppStateProviderProps {
  context: ActionContext;
  initialSettings: Settings;
  children: ReactNode;
}

export function AppStateProvider({
  context,
  initialSettings,
  children,
}: AppStateProviderProps): ReactNode {
  const { database } = context;
  const [queryClient] = useState(createQueryClient);
  const [draftStore] = useState(createDraftStore);
  const today = useMaintenance(context);
  const { data: settings } = useQuery(
    {
      queryKey: [DATABASE_KEY, 'settings'],
      queryFn: () => loadSettings(context),
      initialData: initialSettings,
      gcTime: Infinity,
    },
    queryClient,
  );

  useEffect(
    () =>
      database.subscribeToCommits(
        () => void queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] }),
      ),
    [database, queryClient],
  );

  useAppStateListener((state) => {
    if (state === 'active') void queryClient.invalidateQueries({ queryKey: [PERMISSION_KEY] });
  });

  return (
    <QueryClientProvider client={queryClient}>
      <ActionsContext value={context}>
        <DraftStoreContext value={draftStore}>
          <SettingsContext value={settings}>
            <TodayContext value={today}>
              <Appearance settings={settings}>{children}</Appearance>
            </TodayContext>
          </SettingsContext>
        </DraftStoreContext>
      </ActionsContext>
    </QueryClientProvider>
  );
}
