import type { IsoDate } from '../../src/domain/dates';
import { HAUSHALT_PLUS } from './companies';
import {
  createLetterhead,
  createParagraph,
  createPriceTable,
  createSection,
  formatDate,
  type SamplePage,
} from './pageElements';

/** An espresso machine with a warranty of 24 months. The total is CHF 649.00. */
export function createShopReceipt(purchaseDate: IsoDate): SamplePage[] {
  return [
    [
      ...createLetterhead(HAUSHALT_PLUS, 'Kaufbeleg und Garantieschein'),
      ...createParagraph(65, [`Kaufdatum ${formatDate(purchaseDate)}`]),
      ...createPriceTable(76, [
        ['Espressomaschine Crema 40', 62900],
        ['Wasserfilter, 2 Stück', 2000],
      ]),
      ...createParagraph(116, ['Bezahlt mit Debitkarte, inklusive 8.1 % MWST.']),
      { kind: 'rectangle', x: 14, y: 132, width: 182, height: 38, color: '#fdf1e7' },
      ...createSection(143, 'Garantie: 24 Monate ab Kaufdatum', [
        'Seriennummer EM-4471-0932',
        'Bringen Sie im Garantiefall das Gerät und diesen Beleg in eine unserer Filialen.',
        'Schäden durch Kalk und Verschleissteile sind nicht gedeckt.',
      ]),
      ...createParagraph(188, ['Vielen Dank für Ihren Einkauf.']),
    ],
  ];
}
