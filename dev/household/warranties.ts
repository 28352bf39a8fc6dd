import { addDays, addMonths, getLaterDate, type IsoDate } from '../../src/domain/dates';
import { HAUSHALT_PLUS } from '../samples/companies';
import { createShopReceipt } from '../samples/shopReceipt';
import type { HouseholdEntry } from './HouseholdEntry';
import type { TitleKey } from './titles';

export function listWarranties(today: IsoDate): HouseholdEntry[] {
  function createWarranty(
    titleKey: TitleKey,
    issuer: string,
    purchaseDate: IsoDate,
    warrantyMonths = 24,
  ): HouseholdEntry {
    return {
      titleKey,
      issuer,
      addedDate: getLaterDate(purchaseDate, addMonths(today, -11)),
      fields: { type: 'warranty', purchaseDate, warrantyMonths, overriddenEndDate: null },
    };
  }

  const espressoPurchaseDate = addMonths(addDays(today, 25), -24);
  return [
    {
      ...createWarranty('espresso', HAUSHALT_PLUS.name, espressoPurchaseDate),
      pages: createShopReceipt(espressoPurchaseDate),
    },
    createWarranty('vacuum', HAUSHALT_PLUS.name, addMonths(addDays(today, -22), -24)),
    createWarranty('laptop', 'Bitladen GmbH', addDays(today, -590)),
    createWarranty('washer', HAUSHALT_PLUS.name, addDays(today, -830), 60),
    createWarranty('bicycle', 'Velowerk Speiche', addDays(today, -620), 36),
    createWarranty('headphones', 'Klangwerk', addDays(today, -1)),
  ];
}
