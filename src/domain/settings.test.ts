import { createDefaultSettings } from './settings';

test.each([
  [['rm', 'it', 'de'], 'it'],
  [['ja'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(createDefaultSettings({ languageCodes, regionCode: 'CH' }).language).toBe(
    expectedLanguage,
  );
});

test.each([
  ['DE', 'DE'],
  ['150', 'CH'],
  [null, 'CH'],
])('the device region %s selects %s', (regionCode, expectedCountry) => {
  expect(createDefaultSettings({ languageCodes: [], regionCode }).country).toBe(expectedCountry);
});
