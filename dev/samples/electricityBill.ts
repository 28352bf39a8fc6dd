import { addDays, type IsoDate } from '../../src/domain/dates';
import { ALPENSTROM } from './companies';
import { createInvoice, createInvoicePage } from './invoice';
import {
  createLetterhead,
  createSection,
  createTable,
  createText,
  LEFT_MARGIN,
  type PageElement,
  type SamplePage,
  SECONDARY_COLOR,
} from './pageElements';

const QUARTERLY_KILOWATT_HOURS = [462, 488, 371, 344, 428];
const CHART_BASELINE = 180;

function createConsumptionChart(): PageElement[] {
  return QUARTERLY_KILOWATT_HOURS.flatMap((kilowattHours, quarterIndex) => {
    const x = LEFT_MARGIN + quarterIndex * 36;
    const height = kilowattHours / 11;
    const isLatest = quarterIndex === QUARTERLY_KILOWATT_HOURS.length - 1;
    const color = isLatest ? ALPENSTROM.color : '#cfe5dc';
    return [
      { kind: 'rectangle', x, y: CHART_BASELINE - height, width: 26, height, color },
      createText(`${kilowattHours} kWh`, x + 5, CHART_BASELINE + 7, { color: SECONDARY_COLOR }),
    ];
  });
}

/** CHF 120.50, dated 3 days before `today` and due 27 days after it. The code is on page 1 of 2. */
export function createElectricityBill(today: IsoDate): SamplePage[] {
  const invoice = createInvoice(ALPENSTROM, addDays(today, 27), [
    ['Strom, 428 kWh', 6420],
    ['Netznutzung', 3865],
    ['Abgaben', 862],
    ['MWST 8.1 %', 903],
  ]);
  const consumptionPage = [
    ...createLetterhead(ALPENSTROM, 'Ihr Stromverbrauch'),
    ...createTable(66, [
      ['Zählernummer', '58 204 417'],
      ['Zählerstand alt', '18 942 kWh'],
      ['Zählerstand neu', '19 370 kWh'],
      ['Verbrauch im Quartal', '428 kWh'],
    ]),
    ...createSection(126, 'Die letzten fünf Quartale', []),
    ...createConsumptionChart(),
    ...createSection(210, 'Woher Ihr Strom kommt', [
      'Ihr Strom stammt zu 86 % aus Wasserkraft und zu 14 % aus Sonnenenergie.',
      'Er wird vollständig in der Schweiz erzeugt.',
    ]),
  ];
  return [createInvoicePage(invoice), consumptionPage];
}
