import { parsePhraseList } from '../text/lexicon';
import { findTerms } from '../text/terms';
import { splitIntoTokens } from '../text/tokens';
import { VOCABULARIES } from './vocabularies';

function canMatch(phrase, concept) {
  const terms = findTerms(splitIntoTokens(phrase.replaceAll('*', 'x')));
  return terms.some((term) => term.concept === concept);
}

describe.each(Object.entries(VOCABULARIES))('%s', (_, vocabulary) => {
  test('every phrase can be matched', () => {
    const unmatchedPhrases = Object.entries(vocabulary.phrases).flatMap(([concept, list]) =>
      parsePhraseList(list).filter((phrase) => !canMatch(phrase, concept)),
    );
    expect(unmatchedPhrases).toEqual([]);
  });

  test('every entry of a value list has a number', () => {
    const { monthNames, numbers, periods, dayPeriods, frequencies } = vocabulary;
    const entries = [monthNames, numbers, periods, dayPeriods, frequencies].flatMap(
      parsePhraseList,
    );
    expect(entries.filter((entry) => !/^[^=]+=\d+$/.test(entry))).toEqual([]);
  });
});
