import { suggestValues } from '../__fixtures__/pages';

test.each([
  'Passport\nDate of expiry\n30 06 2031',
  "Permis de séjour\nValable jusqu'au      30.06.2031",
  'Dieser Gutschein ist bis 30.06.2031 einlösbar.',
])('finds the expiry date in "%s"', (text) => {
  expect(suggestValues(text).expiryDate).toBe('2031-06-30');
});

test('reads "scadenza" on an identity card as its expiry date', () => {
  const { expiryDate, dueDate } = suggestValues("Carta d'identità\nScadenza 30.06.2031");
  expect({ expiryDate, dueDate }).toEqual({ expiryDate: '2031-06-30', dueDate: undefined });
});

test('reads "scadenza" on a bill as its due date', () => {
  const { expiryDate, dueDate } = suggestValues('Fattura\nScadenza 30.06.2027');
  expect({ expiryDate, dueDate }).toEqual({ expiryDate: undefined, dueDate: '2027-06-30' });
});
