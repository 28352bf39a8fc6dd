import { analyzeText } from '../__fixtures__/pages';

test.each([
  ['Wir danken für die Bestellung.', 'de'],
  ['Nous vous remercions pour la commande.', 'fr'],
  ['Grazie per il pagamento della quota.', 'it'],
  ['Thank you for your order.', 'en'],
  ['4711', null],
])('detects the language of "%s"', (text, expected) => {
  expect(analyzeText(text).language).toBe(expected);
});
