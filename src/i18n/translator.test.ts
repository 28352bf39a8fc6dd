import { flattenObject } from 'es-toolkit/object/flattenObject';

import { getTranslator, TRANSLATIONS } from './translator';

function listPlaceholdersByKey(translation: object) {
  return Object.entries(flattenObject(translation)).map(([key, text]) => [
    key,
    (text.match(/{{\w+}}/g) ?? []).sort(),
  ]);
}

test.each(['de', 'fr', 'it'] as const)(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(listPlaceholdersByKey(TRANSLATIONS[language])).toEqual(
      listPlaceholdersByKey(TRANSLATIONS.en),
    );
  },
);

test('German has no ß', () => {
  expect(JSON.stringify(TRANSLATIONS.de)).not.toContain('ß');
});

test('French uses the singular for zero', () => {
  expect(getTranslator('fr')('common.days', { count: 0 })).toBe('0 jour');
});

test.each(['<b>A & B</b>', '{{count}}', '$t(common.add)', "$& $' $$"])(
  'the title %s is interpolated as text',
  (title) => {
    expect(getTranslator('en')('status.toast.paid', { title })).toBe(`${title} marked as paid`);
  },
);
