import { addDays, type IsoDate } from '../../src/domain/dates';
import type { HouseholdEntry } from './HouseholdEntry';

export function listOtherDocuments(today: IsoDate): HouseholdEntry[] {
  return [
    {
      titleKey: 'passport',
      issuer: null,
      addedDate: addDays(today, -300),
      fields: { type: 'other', expiryDate: addDays(today, 214) },
    },
    {
      titleKey: 'voucher',
      issuer: 'Therme Lindenquell',
      addedDate: addDays(today, -15),
      fields: { type: 'other', expiryDate: addDays(today, 350) },
    },
  ];
}
