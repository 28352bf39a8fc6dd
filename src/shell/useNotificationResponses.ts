import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { handleNotificationResponse } from '../actions/notifications/handleNotificationResponse';
import { useOverlays } from '../components/overlays/OverlayHost';
import { useToast } from '../components/overlays/Toast';
import { useErrorReporting } from '../components/overlays/useErrorReporting';
import { useActionContext } from '../hooks/appState';
import { useUndoToast } from '../hooks/useUndoToast';
import { useLocale } from '../i18n/useLocale';
import type { NotificationResponse } from '../services/notifications';

/** Acts on taps and action buttons of notifications, each after `waitUntilReady` resolves. */
export function useNotificationResponses(waitUntilReady: () => Promise<void>): void {
  const { t } = useLocale();
  const context = useActionContext();
  const navigation = useNavigation();
  const { dismissOverlays } = useOverlays();
  const showToast = useToast();
  const offerUndo = useUndoToast();
  const runReportingErrors = useErrorReporting();

  async function openResponse(response: NotificationResponse): Promise<void> {
    await waitUntilReady();
    const { documentId, statusChange, isSnoozed } = await handleNotificationResponse(
      context,
      response,
    );
    dismissOverlays();
    // Returning to Upcoming would drop a file that is being read.
    const isAnalyzing = navigation.getState()?.routes.some(({ name }) => name === 'Analysis');
    if (documentId !== null) navigation.dispatch(StackActions.push('Detail', { documentId }));
    else if (!isAnalyzing) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Upcoming' }));
    offerUndo(statusChange, 'paid');
    if (isSnoozed) showToast({ message: t('shell.snoozed') });
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) =>
    runReportingErrors(() => openResponse(response)),
  );
  useEffect(
    () =>
      context.services.notificationScheduler.subscribeToResponses((response) =>
        handleResponse(response),
      ),
    [context],
  );
}
