import { createContractFormValues, createFormValues } from '../../test/factories';
import { HEALTH_INSURANCE_TERMS } from './contractPeriods';
import { validateForm } from './validateForm';

const BILL = createFormValues({ type: 'bill', dueDate: '2027-02-05' });
const WARRANTY = createFormValues({ type: 'warranty', purchaseDate: '2024-03-15' });
const CONTRACT = createContractFormValues();

test.each([
  [{ type: null }, { type: 'typeRequired' }],
  [{ title: ' ' }, { title: 'titleRequired' }],
  [{ title: 'a'.repeat(81) }, { title: 'titleTooLong' }],
  [{ title: '🏠'.repeat(80) }, {}],
  [{ dueDate: null }, { dueDate: 'dateRequired' }],
  [{ dueDate: '2027-02-30' }, { dueDate: 'dateRequired' }],
  [{ dueDate: '2101-01-01' }, { dueDate: 'dateOutOfRange' }],
  [{ docDate: '1989-12-31' }, { docDate: 'dateOutOfRange' }],
  [{ amount: '1.234' }, { amount: 'amountAmbiguous' }],
  [{ amount: '€ 80' }, { amount: 'currencyMismatch' }],
  [{ iban: 'CH00 1234' }, { iban: 'ibanInvalid' }],
  [{ reference: 'RF00 1234' }, { reference: 'creditorReferenceInvalid' }],
  [{ intervalMonths: 1, reference: 'A1' }, { reusesPaymentSlip: 'paymentSlipAnswerRequired' }],
  [{ intervalMonths: 1 }, {}],
  [
    { intervalMonths: 1, recurrenceEndDate: '2027-02-04' },
    { recurrenceEndDate: 'endBeforeDueDate' },
  ],
])('a bill with %j has the errors %j', (changes, expectedErrors) => {
  expect(validateForm({ ...BILL, ...changes }, []).errors).toEqual(expectedErrors);
});

test.each([
  [{ purchaseDate: null }, { purchaseDate: 'dateRequired' }],
  [{ warrantyMonths: 0 }, {}],
  [{ warrantyMonths: 241 }, { warrantyMonths: 'warrantyMonthsInvalid' }],
  [{ overriddenEndDate: '2024-03-14' }, { overriddenEndDate: 'endBeforePurchase' }],
  [{ purchaseDate: '2099-01-01' }, { overriddenEndDate: 'dateOutOfRange' }],
])('a warranty with %j has the errors %j', (changes, expectedErrors) => {
  expect(validateForm({ ...WARRANTY, ...changes }, []).errors).toEqual(expectedErrors);
});

test.each([
  [{ startDate: null }, { startDate: 'dateRequired' }],
  [{ minTermMonths: null }, { minTermMonths: 'termRequired' }],
  [{ minTermMonths: 601 }, { minTermMonths: 'termMonthsInvalid' }],
  [{ minTermMonths: 0, renewalMode: 'ends' }, { minTermMonths: 'termRequired' }],
  [{ minTermMonths: null, printedLastDay: '2023-12-31' }, {}],
  [{ printedLastDay: '2022-12-31' }, { printedLastDay: 'endBeforeStart' }],
  [{ renewalMode: null }, { renewalMode: 'renewalRequired' }],
  [{ renewalMonths: null }, { renewalMonths: 'renewalRequired' }],
  [{ renewalMonths: 0 }, { renewalMonths: 'renewalRequired' }],
  [{ noticeValue: null }, { noticeValue: 'noticeRequired' }],
  [{ noticeValue: null, renewalMode: 'ends' }, {}],
  [{ noticeValue: 25 }, { noticeValue: 'noticeTooLong' }],
  [{ noticeValue: 90, noticeUnit: 'days' }, {}],
])('a contract with %j has the errors %j', (changes, expectedErrors) => {
  expect(validateForm({ ...CONTRACT, ...changes }, []).errors).toEqual(expectedErrors);
});

test.each([
  [[365, 30, 7, 1, 0], undefined],
  [[366], 'offsetOutOfRange'],
  [[-1], 'offsetOutOfRange'],
  [[7, 7], 'offsetDuplicate'],
  [[6, 5, 4, 3, 2, 1], 'tooManyOffsets'],
])('the offsets %j have the error %s', (offsets, expectedError) => {
  expect(validateForm(BILL, offsets).errors.reminderOffsets).toBe(expectedError);
});

test('reports a failed checksum while other fields are still missing', () => {
  const values = { ...BILL, dueDate: null, iban: 'CH00', reference: '1'.repeat(27) };
  expect(validateForm(values, []).errors).toEqual({
    dueDate: 'dateRequired',
    iban: 'ibanInvalid',
    reference: 'qrReferenceInvalid',
  });
});

test('returns no input while the amount is invalid', () => {
  expect(validateForm({ ...BILL, amount: 'abc' }, []).input).toBeNull();
});

test('converts typed text to stored values', () => {
  const typed = {
    title: ' Rent ',
    issuer: ' ',
    amount: 'Fr. 1’234.–',
    iban: 'ch08 0899 9000 0071 5302 6',
  };
  expect(validateForm({ ...BILL, ...typed }, []).input).toMatchObject({
    title: 'Rent',
    issuer: null,
    amount: 123400,
    iban: 'CH0808999000007153026',
  });
});

test('ignores invalid fields of another type', () => {
  expect(validateForm({ ...WARRANTY, amount: 'abc', iban: 'CH00' }, []).errors).toEqual({});
});

test('a contract that continues until cancelled renews monthly', () => {
  const { input } = validateForm({ ...CONTRACT, renewalMode: 'continues', endMonths: [3] }, []);
  expect(input).toMatchObject({ renewalMonths: 1, endMonths: [3] });
});

test('end months apply only to a contract that continues until cancelled', () => {
  expect(validateForm({ ...CONTRACT, endMonths: [3] }, []).input).toMatchObject({ endMonths: [] });
});

test('the health-insurance aid replaces the typed terms', () => {
  const { input } = validateForm({ ...CONTRACT, isHealthInsuranceCH: true }, []);
  expect(input).toMatchObject(HEALTH_INSURANCE_TERMS);
});
