import { addDays, getYear, type IsoDate } from '../../src/domain/dates';
import { TAX_OFFICE } from './companies';
import {
  createLetterhead,
  createSection,
  createTable,
  createText,
  formatAmount,
  formatDate,
  LEFT_MARGIN,
  type SamplePage,
} from './pageElements';
import { createPaymentSlip } from './paymentSlip';

const INSTALMENT_AMOUNT = 215_000;
const PAYMENT_TERMS_DAYS = [30, 120, 210];

/** Three pages, each with a slip of CHF 2150.00, due 30, 120 and 210 days after `docDate`. */
export function createTaxBill(docDate: IsoDate): SamplePage[] {
  const year = getYear(docDate);
  return PAYMENT_TERMS_DAYS.map((dayCount, instalmentIndex) => {
    const dueDate = addDays(docDate, dayCount);
    const instalmentName = `${instalmentIndex + 1}. Rate`;
    return [
      ...createLetterhead(TAX_OFFICE, `Provisorische Steuerrechnung ${year}`),
      createText(`Rechnungsdatum ${formatDate(docDate)}`, LEFT_MARGIN, 65),
      createText(`Zahlbar bis ${formatDate(dueDate)}`, 90, 65, { isBold: true }),
      ...createTable(76, [
        ['Registernummer', '4417.2093'],
        [
          'Staats- und Gemeindesteuern',
          formatAmount(INSTALMENT_AMOUNT * PAYMENT_TERMS_DAYS.length),
        ],
        [`${instalmentName} von 3`, `CHF ${formatAmount(INSTALMENT_AMOUNT)}`],
      ]),
      ...createSection(124, 'Zahlung in drei Raten', [
        'Jede Rate hat ihren eigenen Zahlteil. Die Schlussrechnung erhalten Sie,',
        'sobald wir Ihre Steuererklärung geprüft haben.',
      ]),
      ...createPaymentSlip({
        creditor: TAX_OFFICE,
        amount: INSTALMENT_AMOUNT,
        invoiceNumber: `${year}-2093${instalmentIndex + 1}`,
        message: `Steuern ${year}, ${instalmentName}`,
        docDate,
        dueDate,
      }),
    ];
  });
}
