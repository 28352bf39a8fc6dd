import { createPayload } from '../../../src/analysis/__fixtures__/payloads';
import type { BillInput } from '../../../src/domain/documentInput';
import { createBillInput, createContractInput } from '../../factories';
import { createFakePdf } from '../../fakes/fakeFiles';

export const IBAN = 'CH1230999000004827165';
export const REFERENCE = '700000000482716002027030115';

/** CHF 120.50 to Talstrom AG, dated 6 January 2027 and due on 5 February. */
export function createQrPayload(overrides?: Parameters<typeof createPayload>[0]) {
  return createPayload({
    iban: IBAN,
    reference: REFERENCE,
    creditorName: 'Talstrom AG',
    amount: '120.50',
    billingInformation: '//S1/11/270106/40/0:30',
    ...overrides,
  });
}

export function createQrBillPage(overrides?: Parameters<typeof createPayload>[0]) {
  return { lines: ['Talstrom AG', 'Stromrechnung'], qrPayloads: [createQrPayload(overrides)] };
}

/** The bill of `createQrBillPage`, saved under the title "Electricity". */
export function createQrBillInput(overrides?: Partial<BillInput>) {
  return createBillInput({
    iban: IBAN,
    reference: REFERENCE,
    creditorName: 'Talstrom AG',
    qrPayload: createQrPayload(),
    ...overrides,
  });
}

export const INVOICE_PAGE = {
  lines: [
    'Velowerk Aaretal GmbH',
    'Rechnung',
    'Rechnungsdatum: 04.01.2027',
    'Rechnungsbetrag CHF 248.00',
    'Zahlbar bis 25.01.2027',
  ],
};

/** Renews on 1 May with three months' notice. 31 January 2027 is a Sunday. */
export const GYM_CONTRACT = createContractInput({ issuer: 'Kraftraum AG' });

export const BILL_PDF = createFakePdf([createQrBillPage()]);
