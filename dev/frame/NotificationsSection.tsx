import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import type { NotificationResponse } from '../../src/services/notifications';
import { notificationResponses, useNotificationStore } from '../services/notificationScheduler';

function ResponseButton({
  label,
  ...response
}: NotificationResponse & { label: string }): ReactElement {
  return <button onClick={() => notificationResponses.emitEvent(response)}>{label}</button>;
}

export function NotificationsSection(): ReactElement {
  const { requests, labels } = useNotificationStore();
  return (
    <section>
      <h2>Notifications</h2>
      {requests.length === 0 && <p>None is scheduled. Save a document with a future date.</p>}
      {requests.map(({ id, title, body, fireAt, category, documentIds }) => (
        <article key={id} aria-label={title}>
          <p>{DateTime.fromISO(fireAt, { locale: 'en' }).toFormat('ccc d LLL yyyy, HH:mm')}</p>
          <strong>{title}</strong>
          <p>{body}</p>
          <div className="row">
            <ResponseButton label="Tap" action="open" documentIds={documentIds} />
            {labels && category === 'bill' && (
              <ResponseButton label={labels.markPaid} action="markPaid" documentIds={documentIds} />
            )}
            {labels && category !== null && (
              <ResponseButton label={labels.snooze} action="snooze" documentIds={documentIds} />
            )}
          </div>
        </article>
      ))}
    </section>
  );
}
