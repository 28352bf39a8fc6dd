import { suggestValues } from '../__fixtures__/pages';

function suggestDueDate(text) {
  return suggestValues(`Invoice\nInvoice date: 01.03.2027\n\n${text}`).dueDate;
}

test.each([
  'Fällig am      31.03.2027',
  'Scadenza\n31/03/2027',
  'Bitte überweisen Sie die Summe bis Mittwoch, 31. März 2027.',
  'Bonifico al 31/03/2027',
  'Nous débiterons ce montant le 31.03.2027.',
  'Zahlbar bis 11.03.2027 mit 2% Skonto oder bis 31.03.2027 ohne Abzug.',
])('finds the printed deadline in "%s"', (text) => {
  expect(suggestDueDate(text)).toBe('2027-03-31');
});

test.each([
  ['Zahlbar innert zwanzig Tagen', '2027-03-21'],
  ['Conditions de paiement      15 jours', '2027-03-16'],
  ['Konditionen: 8 Tage 3% Skonto, 45 Tage netto', '2027-04-15'],
  ['2/10 Net 30', '2027-03-31'],
  ['Innert 10 Tagen nach Lieferung zu bezahlen.', '2027-03-11'],
  ['Bonifico 60 gg fine mese', '2027-05-31'],
  ['À régler sous quinzaine', '2027-03-16'],
  ['Der Rest ist nach 20 Tagen fällig.', '2027-03-21'],
  ['Unless the quote says otherwise, 20 days from the invoice date.', '2027-03-21'],
  ['Payable à réception', '2027-03-01'],
])('counts "%s" from the document date', (text, expected) => {
  expect(suggestDueDate(text)).toBe(expected);
});

test.each([
  'Vielen Dank für Ihren Auftrag.',
  'Bei Zahlung innert 8 Tagen erhalten Sie 3% Skonto.',
  'Zahlungen sind bis 05.03.2027 berücksichtigt.',
  'A fee is payable 10 days after the due date.',
  'Next payment      31.03.2027',
  'Balance due      0.00\n01.03.2027 10:15',
  'Inspection next due 31.03.2027',
  'Livraison sous 10 jours.',
  'Your refund will be paid within 10 days.',
])('suggests nothing for "%s"', (text) => {
  expect(suggestDueDate(text)).toBeUndefined();
});

test('prefers the printed deadline to the payment term', () => {
  expect(suggestDueDate('Terms: Net 30\nDue date: 05.04.2027')).toBe('2027-04-05');
});

test('does not count a payment term without a document date', () => {
  expect(suggestValues('Rechnung\nZahlbar innert 20 Tagen').dueDate).toBeUndefined();
});

test('takes the new deadline of a dunning letter', () => {
  const { dueDate } = suggestValues(`
    Zahlungserinnerung                 Chur, 1. März 2027
    Fälligkeit: 31.01.2027

    Bitte begleichen Sie den Ausstand innert 10 Tagen.`);
  expect(dueDate).toBe('2027-03-11');
});
