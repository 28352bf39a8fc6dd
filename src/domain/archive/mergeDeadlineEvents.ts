import type { DeadlineEvent } from '../document';

export function getEventKey({ documentId, deadlineDate }: DeadlineEvent): string {
  return `${documentId} ${deadlineDate}`;
}

/** The archived events to write. "Kept" is the user's answer, so it replaces "missed". */
export function mergeDeadlineEvents(
  localEvents: readonly DeadlineEvent[],
  archivedEvents: readonly DeadlineEvent[],
): DeadlineEvent[] {
  const localOutcomes = new Map(localEvents.map((event) => [getEventKey(event), event.outcome]));
  return archivedEvents.filter((event) => {
    const localOutcome = localOutcomes.get(getEventKey(event));
    return localOutcome === undefined || (localOutcome === 'missed' && event.outcome === 'kept');
  });
}
