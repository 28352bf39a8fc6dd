import type { DateTime } from 'luxon';

import type { PermissionService } from './system';

/** `bill` offers "Mark paid" and "Remind me tomorrow"; `reminder` offers only the latter. */
export type NotificationCategory = 'bill' | 'reminder';

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  /** In the device's zone. iOS keeps its wall-clock time after travel; Android keeps its instant. */
  fireAt: DateTime;
  category: NotificationCategory | null;
  documentIds: string[];
}

export interface NotificationResponse {
  action: 'open' | 'markPaid' | 'snooze';
  documentIds: string[];
}

export interface NotificationLabels {
  channelName: string;
  markPaid: string;
  snooze: string;
}

/** The permission is also `denied` while the Android channel is switched off. */
export interface NotificationScheduler extends PermissionService {
  /** Creates or renames the Android channel and the action buttons. */
  registerLabels(labels: NotificationLabels): Promise<void>;
  /** On Android this includes requests whose alarm the operating system has cleared. */
  listScheduledIds(): Promise<string[]>;
  /** Replaces a pending request with the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /**
   * Delivers each response once, including the one that launched the app. Returns the function
   * that unsubscribes.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
