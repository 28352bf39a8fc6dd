import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['Das Abo verlängert sich nach der Mindestlaufzeit um sechs Monate.', 6],
  ['Alle Abos verlängern sich um drei Monate.', 3],
  ['Wird nicht gekündigt, gilt das Abo für weitere vier Monate.', 4],
  ['We reply within a week or so, which can be extended by two months.', undefined],
  ["L'adhésion est reconduite tous les ans.", 12],
  ['Il contratto dura tre anni e si rinnova per un uguale periodo.', 36],
  ['Danach verlängert sich das Abo auf unbestimmte Zeit.', 1],
  ['The subscription will not renew.', 0],
  ['Die Frist kann um zwei Monate verlängert werden.', undefined],
])('reads the renewal of "%s" as %s', (text, expected) => {
  expect(suggestValues(text).renewalMonths).toBe(expected);
});

test.each([
  'Das Saisonabo wird nicht erneuert.',
  'La reconduction du bail est exclue.',
  'La tessera non viene rinnovata.',
  "Your pass won't renew.",
])('reads the negation in "%s" as no renewal', (text) => {
  expect(suggestValues(text).renewalMonths).toBe(0);
});

test.each(['Nicht gekündigte Abos verlängern sich.', 'Call us should you not wish to renew.'])(
  'ignores the negation in "%s"',
  (text) => {
    expect(suggestValues(text).renewalMonths).toBeUndefined();
  },
);
