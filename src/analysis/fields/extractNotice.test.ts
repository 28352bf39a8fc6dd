import { suggestValues } from '../__fixtures__/pages';

test.each([
  'Kündigung:      2 Monate',
  'Kündbar mit zweimonatiger Frist.',
  "Vous pouvez résilier deux mois avant l'échéance.",
  'Si può disdire con due mesi di preavviso.',
  "You can leave by giving two full calendar months' notice.",
])('finds the notice period in "%s"', (text) => {
  expect(suggestValues(text).notice).toEqual({ value: 2, unit: 'months' });
});

test("prefers the tenant's notice period to the landlord's", () => {
  const { notice } = suggestValues(`
    Le bailleur peut donner congé avec un préavis de six mois.
    Le locataire peut donner congé avec un préavis d'un mois.`);
  expect(notice).toEqual({ value: 1, unit: 'months' });
});

test.each([
  'In der Probezeit beträgt die Kündigungsfrist sieben Tage.',
  "We may increase our prices by giving 30 days' notice.",
  'We will remind you 30 days before your plan renews.',
  'We will inform you 45 days before the term ends, so that you can cancel.',
  'The card is billed ten days before the plan renews.',
  'Può recedere entro il termine di 14 giorni dalla consegna.',
])('finds no notice period in "%s"', (text) => {
  expect(suggestValues(text).notice).toBeUndefined();
});

test.each([
  'Kündbar mit zweimonatiger Frist; im Todesfall endet das Abo sofort.',
  "You may cancel on two months' notice, or immediately after a breach.",
  "You may cancel without liability on two months' notice.",
])('tells the ordinary period from the special case in "%s"', (text) => {
  expect(suggestValues(text).notice).toEqual({ value: 2, unit: 'months' });
});
