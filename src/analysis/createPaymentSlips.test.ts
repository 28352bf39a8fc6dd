import { analyzeText, createInput, createPage } from './__fixtures__/pages';
import { createPayload } from './__fixtures__/payloads';
import { analyzeDocument } from './analyzeDocument';

function suggestDueDates(...pages) {
  const { slips } = analyzeDocument(createInput(...pages));
  return slips.map(({ suggestions }) => suggestions.dueDate?.value);
}

test('prefers the values of the code to those of the text', () => {
  const { suggestions } = analyzeText('Druckerei Nord AG\nTotal    999.00', [createPayload()]);
  expect(suggestions).toMatchObject({
    issuer: { value: 'Talstrom AG', source: 'qr' },
    amount: { value: 12050, source: 'qr' },
  });
});

test('locates a value of the code where it is printed', () => {
  const text = 'Konto CH12 3099 9000 0048 2716 5';
  const printedIban = analyzeText(text).suggestions.iban;
  expect(analyzeText(text, [createPayload()]).suggestions.iban).toEqual({
    ...printedIban,
    source: 'qr',
  });
});

test('counts a printed payment term from the date in the code', () => {
  const payload = createPayload({ billingInformation: '//S1/11/270301' });
  expect(analyzeText('Zahlbar innert 20 Tagen', [payload]).suggestions.dueDate).toMatchObject({
    value: '2027-03-21',
    source: 'text',
  });
});

test('fills an open amount with the printed total', () => {
  const { suggestions } = analyzeText('Total CHF    80.00', [createPayload({ amount: '' })]);
  expect(suggestions.amount).toMatchObject({ value: 8000, source: 'text' });
});

test('adds no printed reference to a code that has none', () => {
  const payload = createPayload({ referenceType: 'NON', reference: '' });
  expect(analyzeText('RF54 2027 0451', [payload]).suggestions.reference).toBeUndefined();
});

describe('with several slips', () => {
  const expectedDates = ['2027-03-31', '2027-06-30'];
  const payload = createPayload();

  test('takes each due date from its billing information', () => {
    const payloads = ['0:30', '0:121'].map((terms) =>
      createPayload({ billingInformation: `//S1/11/270301/40/${terms}` }),
    );
    expect(suggestDueDates(createPage('', payloads))).toEqual(expectedDates);
  });

  test('takes each due date from its message', () => {
    const payloads = ['Zahlbar bis 31.03.2027', '2. Rate 30.06.2027'].map((message) =>
      createPayload({ message }),
    );
    expect(suggestDueDates(createPage('', payloads))).toEqual(expectedDates);
  });

  test('takes each due date from its page', () => {
    const pages = ['31.03.2027', '30.06.2027'].map((date) =>
      createPage(`Zahlbar bis ${date}`, [payload]),
    );
    expect(suggestDueDates(...pages)).toEqual(expectedDates);
  });

  test('takes the due dates from the schedule in a covering letter', () => {
    const letter = createPage('1. Rate    31.03.2027\n2. Rate    30.06.2027');
    const slipPage = createPage('', [payload]);
    expect(suggestDueDates(letter, slipPage, slipPage)).toEqual(expectedDates);
  });

  test("does not give one slip another slip's due date", () => {
    const pages = [createPage('Zahlbar bis 31.03.2027', [payload]), createPage('', [payload])];
    expect(suggestDueDates(...pages)).toEqual(['2027-03-31', undefined]);
  });
});
