import { range } from 'es-toolkit/math/range';

import { createBillInput, createOtherInput } from '../../../test/factories';
import { createTestContext, openAppOn, saveInput } from '../../../test/testContext';
import { addDays } from '../../domain/dates';
import { getFolderStatistics, listFolderPage, listRecentDocuments } from './folders';
import { PAGE_SIZE } from './summaries';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listIds(terms = [], offset = 0) {
  const rows = await context.database.runQuery((session) =>
    listFolderPage(session, { type: 'other', terms }, offset),
  );
  return rows.map(({ id }) => id);
}

function saveOther(id, overrides = {}) {
  return saveInput(context, createOtherInput(overrides), { id });
}

test('lists open documents by date, then undated ones, then past ones from the newest', async () => {
  await saveOther('old', { expiryDate: '2020-01-01' });
  await saveOther('undated');
  await saveOther('later', { expiryDate: '2030-01-01' });
  await saveOther('recent', { expiryDate: '2026-01-01' });
  await saveOther('soon', { expiryDate: '2027-02-01' });
  await saveInput(context, createBillInput());
  expect(await listIds()).toEqual(['soon', 'later', 'undated', 'recent', 'old']);
});

test.each([0, PAGE_SIZE - 1, PAGE_SIZE, PAGE_SIZE + 1])(
  'pages through each document once when %d are open',
  async (openCount) => {
    const expectedIds = range(2 * PAGE_SIZE + 5).map(String);
    for (const [index, id] of expectedIds.entries()) {
      const expiryDate = addDays('2027-01-09', index < openCount ? index : -1 - index);
      await saveOther(id, { expiryDate, reminderOffsets: [] });
    }
    const pages = await Promise.all(range(3).map((index) => listIds([], index * PAGE_SIZE)));
    expect(pages.flat()).toEqual(expectedIds);
  },
);

test('searches the title and issuer, and not the notes', async () => {
  await saveOther('match', { title: 'Police', issuer: 'ÖKK' });
  await saveOther('notes', { title: 'Police', notes: 'ÖKK' });
  expect(await listIds(['okk', 'lice'])).toEqual(['match']);
});

test('counts all documents of a type, and finds its overdue ones and next date', async () => {
  await saveInput(context, createBillInput({ dueDate: '2027-01-08' }));
  await saveInput(context, createBillInput({ dueDate: '2027-01-10', isPaid: true }));
  await saveInput(context, createBillInput({ dueDate: '2027-01-20' }));
  await saveOther('undated');
  const statistics = await context.database.runQuery((session) =>
    getFolderStatistics(session, '2027-01-09'),
  );
  expect(statistics).toEqual({
    bill: { documentCount: 3, overdueCount: 1, nextDate: '2027-01-20' },
    other: { documentCount: 1, overdueCount: 0, nextDate: null },
  });
});

test('recent documents leave out generated periods', async () => {
  await saveInput(context, createBillInput({ intervalMonths: 1 }), { id: 'rent' });
  await openAppOn(context, '2027-06-01');
  await saveOther('passport');
  const rows = await context.database.runQuery(listRecentDocuments);
  expect(rows.map(({ id }) => id)).toEqual(['passport', 'rent']);
});
