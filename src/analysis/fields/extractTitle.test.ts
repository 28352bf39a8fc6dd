import { suggestValues } from '../__fixtures__/pages';

function suggestTitle(text) {
  return suggestValues(`Talstrom AG\n\n${text}`).title;
}

test.each([
  ['Concerne : Entretien de la chaudière', 'Entretien de la chaudière'],
  ['Stromrechnung 1. Quartal 2027', 'Stromrechnung 1. Quartal 2027'],
  ['Wasserrechnung Nr. 4417 vom 01.03.2027', 'Wasserrechnung'],
  ['Garantieschein\nModell:    Boiler B200', 'Boiler B200'],
])('takes the title from "%s"', (text, expected) => {
  expect(suggestTitle(text)).toBe(expected);
});

test.each([
  'Rechnung Nr. 123',
  'Ihre Rechnung März 2027',
  'Tax Invoice INV-0042',
  '2. Mahnung',
  'Conditions générales de vente',
  'Kassenbon',
])('prefers the issuer to "%s"', (text) => {
  expect(suggestTitle(text)).toBe('Talstrom AG');
});
