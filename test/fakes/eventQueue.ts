interface EventQueue<Event> {
  emitEvent: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => () => void;
}

/** Holds events until there is a subscriber, as the system does with those that launch an app. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<(event: Event) => void>();
  const queuedEvents: Event[] = [];
  return {
    emitEvent(event) {
      if (listeners.size === 0) queuedEvents.push(event);
      for (const listener of [...listeners]) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const event of queuedEvents.splice(0)) listener(event);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
