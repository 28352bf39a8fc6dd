import { HOUR, MINUTE, shiftDays, toInstant, toWallClock } from './calendar';
import type { ExpectedReminder } from './expectedReminders';
import type { HouseholdModel } from './HouseholdModel';
import type { Delivery, OperatingSystem } from './OperatingSystem';

/** Longer than the app ever stays closed in a run. */
const HORIZON_DAY_COUNT = 330;

type LossCause =
  | 'permission denied'
  | 'alarms cleared'
  | 'clock jump'
  | 'launch under a wrong clock'
  | 'notice ignored';

interface Expectation extends ExpectedReminder {
  time: string;
  /** In the zone in which the app scheduled it. */
  scheduledFor: number;
  earliestAt: number;
  latestAt: number;
  /** Why the operating system may fail to deliver it. */
  lossCause?: LossCause;
}

function getKey({ documentId, date }: ExpectedReminder) {
  return `${documentId} on ${date}`;
}

/** Matches every delivery with one expectation of the model, and throws at the first difference. */
export class DeliveryChecker {
  private expectations = new Map<string, Expectation>();
  private readonly firedKeys = new Set<string>();

  constructor(
    private readonly system: OperatingSystem,
    private readonly model: HouseholdModel,
    private readonly countEvent: (name: string) => void,
  ) {}

  /** Runs whenever the app has had the chance to schedule: after a launch and after each action. */
  updateExpectations() {
    const { now, today, zone } = this.system;
    const time = this.model.settings.notifyTime;
    const previousExpectations = this.expectations;
    this.expectations = new Map();

    for (const reminder of this.model.listReminders(
      shiftDays(today, -2),
      shiftDays(today, HORIZON_DAY_COUNT),
    )) {
      const key = getKey(reminder);
      if (reminder.obsoleteFrom <= today || this.firedKeys.has(key)) continue;
      const instant = toInstant(`${reminder.date}T${time}`, zone);
      const previous = previousExpectations.get(key);
      if (
        previous &&
        this.isUntraceable(previous) &&
        Math.min(previous.scheduledFor, previous.earliestAt) <= now
      ) {
        this.recordLoss(previous);
      } else if (instant > now) {
        this.expectations.set(key, {
          ...reminder,
          time,
          scheduledFor: instant,
          ...this.createWindow(instant),
        });
      } else if (previous) {
        // A late request starts its delay again when the app has to replace its text.
        const latestAt = Math.max(previous.latestAt, this.createWindow(now).latestAt);
        this.expectations.set(key, { ...previous, latestAt });
      }
    }
  }

  handleZoneChange() {
    const { platform, now, zone } = this.system;
    if (platform === 'android') return;
    for (const expectation of this.expectations.values()) {
      const instant = toInstant(`${expectation.date}T${expectation.time}`, zone);
      Object.assign(expectation, this.createWindow(Math.max(now, instant)));
    }
  }

  /** Applies until the app next has the chance to schedule. */
  allowLoss(cause: LossCause, isAffected = (_: Expectation) => true) {
    for (const expectation of this.expectations.values()) {
      if (isAffected(expectation)) expectation.lossCause ??= cause;
    }
  }

  /** A launch under a wrong clock discards the app's record of what was sent today. */
  forgetDeliveries() {
    this.firedKeys.clear();
  }

  checkDeliveries(deliveries: Delivery[]) {
    for (const delivery of deliveries) {
      if (delivery.request.documentIds.length > 0) this.checkReminder(delivery);
      else if (delivery.request.id === 'test-reminder') this.countEvent('Test reminders fired');
      else this.handleNotice(delivery);
    }
    for (const expectation of this.expectations.values()) {
      if (this.isOverdue(expectation)) this.recordLoss(expectation);
    }
  }

  /** An alarm that Android cleared still arrives on its day if the app replaces its text. */
  private isOverdue({ latestAt, lossCause, date }: Expectation) {
    const { platform, now, today } = this.system;
    const canBeReplaced = platform === 'android' && lossCause === 'alarms cleared' && date >= today;
    return latestAt < now && !canBeReplaced;
  }

  /** Once its time has passed, a request that is no longer listed looks like a delivered one. */
  private isUntraceable({ lossCause }: Expectation) {
    return (
      lossCause === 'clock jump' ||
      (lossCause === 'alarms cleared' && this.system.platform === 'ios')
    );
  }

  private recordLoss(expectation: Expectation) {
    const key = getKey(expectation);
    if (!expectation.lossCause) throw new Error(`The reminder for ${key} did not arrive`);
    this.countEvent(`Reminders undeliverable: ${expectation.lossCause}`);
    this.expectations.delete(key);
    if (this.isUntraceable(expectation)) this.firedKeys.add(key);
  }

  private handleNotice({ deliveredAt }: Delivery) {
    this.countEvent('"Open the app" notices');
    this.allowLoss('notice ignored', ({ latestAt }) => latestAt >= deliveredAt);
  }

  private checkReminder({ request, deliveredAt }: Delivery) {
    const date = request.fireAt.toISODate()!;
    for (const documentId of request.documentIds) {
      // A late request that is replaced after midnight carries the next day's date.
      const expectation = [date, shiftDays(date, -1), shiftDays(date, -2)]
        .map((candidate) => this.expectations.get(`${documentId} on ${candidate}`))
        .find((entry) => entry && entry.earliestAt <= deliveredAt && deliveredAt <= entry.latestAt);
      if (!expectation) {
        throw new Error(
          `Unexpected reminder for ${documentId} at ${toWallClock(deliveredAt, this.system.zone)}`,
        );
      }
      this.expectations.delete(getKey(expectation));
      this.firedKeys.add(getKey(expectation));
      const isVisible = this.system.permission.isGranted();
      this.countEvent(
        isVisible ? 'Reminders delivered' : 'Reminders undeliverable: permission denied',
      );
    }

    const text = `${request.title} ${request.body}`;
    const showsTitle = request.documentIds.some((id) =>
      text.includes(this.model.getInput(id).title),
    );
    if (showsTitle === this.model.settings.appLockOn) {
      throw new Error(
        `The text does not match appLockOn=${this.model.settings.appLockOn}: ${text}`,
      );
    }
    this.countEvent('Notifications fired');
  }

  private createWindow(earliestAt: number) {
    const maxDelay = this.system.platform === 'android' ? HOUR + MINUTE : MINUTE;
    return { earliestAt, latestAt: earliestAt + maxDelay };
  }
}
