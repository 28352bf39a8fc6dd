import ICAL from 'ical.js';

import type { TestServices } from './fakes/createTestServices';

/** The events of the file that was shared last, as an independent parser reads them. */
export function parseSharedEvents({ sharing }: TestServices) {
  const text = Buffer.from(sharing.sharedFiles.at(-1)!.bytes).toString();
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

/** The hours from the start of the event to each of its alarms. */
export function listAlarmHours({ component }: ICAL.Event) {
  const alarms = component.getAllSubcomponents('valarm');
  return alarms.map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds() / 3600);
}
