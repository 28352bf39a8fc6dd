import { DateTime } from 'luxon';

import type { NotificationRequest, NotificationScheduler } from '../../src/services/notifications';
import type { Clock } from '../../src/services/system';
import { createFakePermission } from '../fakes/permission';
import type { Random } from '../photos/random';
import { HOUR, toInstant, toWallClock } from './calendar';

export const MAX_PENDING_REQUESTS = 64;

export type Platform = 'ios' | 'android';

interface Alarm {
  request: NotificationRequest;
  /** Infinite for an alarm that Android has cleared and still lists. */
  firesAt: number;
}

export interface Delivery {
  request: NotificationRequest;
  deliveredAt: number;
}

/**
 * iOS fires at the request's wall-clock time in the current zone. Android fires at its instant, up
 * to an hour late. Both discard a request for a past time, and any beyond the limit.
 */
export class OperatingSystem {
  zone = 'Europe/Zurich';
  discardedCount = 0;
  readonly permission = createFakePermission();
  private readonly alarms = new Map<string, Alarm>();

  readonly clock: Clock = { getNow: () => DateTime.fromMillis(this.now, { zone: this.zone }) };

  readonly notificationScheduler: NotificationScheduler = {
    ...this.permission,
    registerLabels: async () => {},
    listScheduledIds: async () => [...this.alarms.keys()],
    scheduleNotification: async (request) => this.addAlarm(request),
    cancelNotification: async (id) => void this.alarms.delete(id),
    subscribeToResponses: () => () => {},
  };

  constructor(
    readonly platform: Platform,
    public now: number,
    private readonly random: Random,
  ) {}

  get today() {
    return toWallClock(this.now, this.zone).slice(0, 10);
  }

  /** Returns the requests that fired, in order. Without permission the user sees none of them. */
  setTime(instant: number): Delivery[] {
    const dueAlarms = [...this.alarms.values()].filter(({ firesAt }) => firesAt <= instant);
    dueAlarms.sort((first, second) => first.firesAt - second.firesAt);
    for (const { request } of dueAlarms) this.alarms.delete(request.id);
    this.now = instant;
    return dueAlarms.map(({ request, firesAt }) => ({ request, deliveredAt: firesAt }));
  }

  /** A change of the system clock fires every request whose time it has passed, without delay. */
  setClock(instant: number) {
    for (const [id, { request, firesAt }] of this.alarms) {
      const isLate =
        this.platform === 'android' && firesAt < Infinity && request.fireAt.toMillis() <= instant;
      if (isLate) this.alarms.delete(id);
    }
    this.setTime(instant);
  }

  setZone(zone: string) {
    this.zone = zone;
    if (this.platform === 'android') return;
    for (const alarm of this.alarms.values()) {
      alarm.firesAt = Math.max(this.now, this.calculateFireTime(alarm.request));
    }
  }

  /** A force-stop on Android, a restore from a device backup on iOS. */
  clearAlarms() {
    if (this.platform === 'ios') this.alarms.clear();
    for (const alarm of this.alarms.values()) alarm.firesAt = Infinity;
  }

  private calculateFireTime({ fireAt }: NotificationRequest) {
    return this.platform === 'ios'
      ? toInstant(fireAt.toISO()!.slice(0, 19), this.zone)
      : fireAt.toMillis() + Math.floor(this.random.getNumber(0, HOUR));
  }

  private addAlarm(request: NotificationRequest) {
    this.alarms.delete(request.id);
    if (request.fireAt.toMillis() <= this.now || this.alarms.size === MAX_PENDING_REQUESTS) {
      this.discardedCount++;
      return;
    }
    this.alarms.set(request.id, { request, firesAt: this.calculateFireTime(request) });
  }
}
