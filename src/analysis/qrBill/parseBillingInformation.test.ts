import { parseBillingInformation } from './parseBillingInformation';

test.each([
  ['the entry without a discount', '//S1/11/270301/40/3:8;0:45;1:20', '2027-04-15'],
  ['a discount of 0.00', '//S1/11/270301/40/0.00:10', '2027-03-11'],
  ['zero days', '//S1/11/270301/40/0:0', '2027-03-01'],
  ['a date with a time', '//S1/11/2703011415/40/0:10', '2027-03-11'],
  ['tags after an escaped slash', '//S1/10/7\\/11\\/260101/11/270301/40/0:10', '2027-03-11'],
  ['tags after a value that looks like a tag', '//S1/10/40/11/270301/40/0:10', '2027-03-11'],
  ['tags after an empty value', '//S1/10//11/270301/40/0:10', '2027-03-11'],
])('calculates the due date from %s', (_, line, expected) => {
  expect(parseBillingInformation(line).dueDate).toBe(expected);
});

test('gives only the document date when every entry has a discount', () => {
  expect(parseBillingInformation('//S1/11/270301/40/10:5')).toEqual({
    docDate: '2027-03-01',
    dueDate: null,
  });
});

test.each(['', 'Danke', '//S1/40/0:30', '//S1/11/270231/40/0:30', '//S1/11/27030114/40/0:30'])(
  'gives no dates for "%s"',
  (line) => {
    expect(parseBillingInformation(line)).toEqual({ docDate: null, dueDate: null });
  },
);
