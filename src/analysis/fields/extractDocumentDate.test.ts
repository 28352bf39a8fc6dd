import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['after its label', 'Lieferdatum: 20.02.2027\nRechnungsdatum: 01.03.2027'],
  ['beside its label', 'Data ordine       20/02/2027\nData fattura      01/03/2027'],
  ['under its label', 'Due date       Date\n31.03.2027     01.03.2027'],
  ['in the heading', 'Facture n° 88 du 1er mars 2027\nCommande du 20.02.2027'],
  ['after a document number', 'Prot. n. 5120 del 01/03/2027'],
  ['after a town', 'Ihre Anfrage vom 20.02.2027\nSt. Gallen, 1. März 2027'],
  ['with the time of a till', 'Kasse 4 Bon 1182 01.03.27 14:05'],
])('finds the date %s', (_, text) => {
  expect(suggestValues(text).docDate).toBe('2027-03-01');
});

test('dates a dunning letter by its own date', () => {
  const { docDate } = suggestValues(`
    Mahnung                01.03.2027
    Rechnungsdatum: 04.01.2027`);
  expect(docDate).toBe('2027-03-01');
});

test.each([
  ['a period', 'Periode 01.01.2027 - 31.01.2027'],
  ['a date with another label', 'Date de plantation : 01.03.2027'],
  ['a deadline', 'Réponse au plus tard le 1er mars 2027'],
  ['the start of a period', 'Ab 01.03.2027 gelten neue Zeiten.'],
  ['a line item', '01.03.2027    Konsultation    80.00'],
  ['a future date without a label', '30.06.2027'],
])('ignores %s', (_, text) => {
  expect(suggestValues(text).docDate).toBeUndefined();
});

test('prefers the dateline to a bill that the letter cites', () => {
  const { docDate } = suggestValues(`
    Rechnung                Chur, 01.03.2027

    Die Rechnung vom 04.01.2027 war leider fehlerhaft und wird hiermit ersetzt.`);
  expect(docDate).toBe('2027-03-01');
});

test('recognizes a dunning letter by its wording', () => {
  const { docDate } = suggestValues(`
    Ihre Rechnung          01.03.2027
    Rechnungsdatum: 04.01.2027
    Fällig seit: 03.02.2027`);
  expect(docDate).toBe('2027-03-01');
});
