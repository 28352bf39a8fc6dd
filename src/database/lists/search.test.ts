import { range } from 'es-toolkit/math/range';

import { createBillInput, createOtherInput } from '../../../test/factories';
import { createTestContext, saveInput } from '../../../test/testContext';
import { parseSearchTerms } from '../../domain/search';
import { listSearchPage } from './search';
import { PAGE_SIZE } from './summaries';

let context;

beforeEach(async () => {
  context = await createTestContext();
  const input = createBillInput({
    title: 'Stromrechnung',
    issuer: 'ÖKK',
    notes: 'Wohnung\nin Zürich',
    iban: 'CH0808999000007153026',
    reference: 'RF85482716202703',
  });
  const recognizedText = { text: 'Große Straße 1\nZähler 4711\nTotal', lang: 'de' };
  await saveInput(context, input, { id: 'bill', recognizedText });
  await saveInput(context, createOtherInput());
});

async function findDocuments(query, offset = 0) {
  const results = await context.database.runQuery((session) =>
    listSearchPage(session, parseSearchTerms(query), offset),
  );
  return results.map(({ document, excerpt }) => [document.id, excerpt]);
}

test.each([
  ['rechnung', null],
  ['okk', null],
  ['ökk', null],
  ['zurich', 'in Zürich'],
  ['rf85 4827', 'RF85482716202703'],
  ['CH08', 'CH0808999000007153026'],
  ['ZAHLER', 'Zähler 4711'],
  ['strom 4711', 'Zähler 4711'],
])('"%s" finds the bill with the excerpt %j', async (query, expectedExcerpt) => {
  expect(await findDocuments(query)).toEqual([['bill', expectedExcerpt]]);
});

test.each(['', ' ', 'strom gas', 'null'])('%j finds nothing', async (query) => {
  expect(await findDocuments(query)).toEqual([]);
});

test.each(['%', '_', '"', '*', "'", '\\', '?'])('%s is text', async (character) => {
  const id = await saveInput(context, createOtherInput({ title: `A${character}B` }));
  expect(await findDocuments(character)).toEqual([[id, null]]);
});

test('pages through each match once', async () => {
  for (const index of range(PAGE_SIZE)) {
    await saveInput(context, createOtherInput({ title: `Passport ${index}` }));
  }
  const results = [...(await findDocuments('pass')), ...(await findDocuments('pass', PAGE_SIZE))];
  expect(new Set(results.map(([id]) => id)).size).toBe(PAGE_SIZE + 1);
});
