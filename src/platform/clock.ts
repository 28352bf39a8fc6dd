import { DateTime, FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

import { DeviceTimeZone } from '../../modules/device-time-zone';
import type { Clock } from '../services/system';

/**
 * Asks the operating system for every offset. Luxon's system zone reads `Date`, whose offsets
 * Hermes caches until the process ends, so after travel it would keep the previous zone:
 * https://github.com/facebook/hermes/issues/1751
 */
class DeviceZone extends Zone<true> {
  override get type(): string {
    return 'device';
  }

  override get name(): string {
    return DeviceTimeZone.getTimeZoneId();
  }

  override get isUniversal(): boolean {
    return false;
  }

  override get isValid(): true {
    return true;
  }

  override offset(epochMilliseconds: number): number {
    if (!Number.isFinite(epochMilliseconds)) return NaN;
    return DeviceTimeZone.getUtcOffsetMinutes(epochMilliseconds);
  }

  override offsetName(epochMilliseconds: number): string {
    return FixedOffsetZone.instance(this.offset(epochMilliseconds)).name;
  }

  override formatOffset(epochMilliseconds: number, format: ZoneOffsetFormat): string {
    const fixedZone = FixedOffsetZone.instance(this.offset(epochMilliseconds));
    return fixedZone.formatOffset(epochMilliseconds, format);
  }

  override equals(other: Zone): boolean {
    return other instanceof DeviceZone;
  }
}

const deviceZone = new DeviceZone();

export const clock: Clock = {
  getNow: () => DateTime.fromMillis(Date.now(), { zone: deviceZone }),
};
