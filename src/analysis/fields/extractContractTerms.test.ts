import { suggestValues } from '../__fixtures__/pages';

test.each([
  'Mietbeginn      1. April 2027',
  'Le bail prend effet le 1er avril 2027.',
  'Contratto di noleggio\nIl contratto vale dal 01/04/2027.',
])('finds the start in "%s"', (text) => {
  expect(suggestValues(text).startDate).toBe('2027-04-01');
});

test.each([
  'Mindestlaufzeit\n24 Monate',
  'Le bail est consenti pour deux ans.',
  'La polizza ha durata biennale.',
  'This is a 24-month contract.',
  'Es gilt eine Laufzeit von zwei Jahren.',
  'Choose our 24-month plan.',
  'Mietvertrag\nBeginn    01.04.2027\nAblauf    31.03.2029',
])('finds the minimum term in "%s"', (text) => {
  expect(suggestValues(text).minTermMonths).toBe(24);
});

test.each([
  'Wir speichern Ihre Daten für die Dauer von zwei Jahren.',
  'Il periodo di prova ha una durata di due mesi.',
  'This clause of the agreement applies for two years after termination.',
  'There is no 24-month commitment.',
  'Während der Mindestlaufzeit bleibt der Preis sechs Monate gleich.',
])('finds no minimum term in "%s"', (text) => {
  expect(suggestValues(text).minTermMonths).toBeUndefined();
});

test('tells apart three durations in one sentence', () => {
  const values = suggestValues(`
    Das Abo wird für zwei Jahre abgeschlossen und erneuert sich um ein Jahr, sofern es
    nicht 60 Tage vor Ablauf gekündigt wird.`);
  expect(values).toMatchObject({
    minTermMonths: 24,
    renewalMonths: 12,
    notice: { value: 60, unit: 'days' },
  });
});
