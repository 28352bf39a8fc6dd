import { createFakeSqlDriver } from '../../../test/fakes/database';
import { openDatabase } from '../openDatabase';
import { listStaleDocuments } from '../readDocuments';
import { listFolderPage, listRecentDocuments } from './folders';
import { listHistoryPage, listPaidTotals } from './history';
import { listSearchPage } from './search';
import { listOpenBillTotals, listUpcomingPage } from './upcoming';

const FULL_SCAN_OR_SORT = /^(SCAN \w+|USE TEMP B-TREE FOR ORDER BY)$/;

async function listPlanSteps(query) {
  const driver = createFakeSqlDriver();
  const connection = await driver.openConnection();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  const database = await openDatabase({ openConnection: async () => connection });
  executeStatement.mockClear();
  await database.runQuery(query);
  return executeStatement.mock.calls
    .flatMap(([sql, parameters]) => driver.runSql(`explain query plan ${sql}`, parameters))
    .map((row) => row.at(-1));
}

test.each([
  ['Upcoming', (session) => listUpcomingPage(session, 0)],
  ['the open totals', listOpenBillTotals],
  ['a folder', (session) => listFolderPage(session, { type: 'bill', terms: [] }, 0)],
  ['the recent documents', listRecentDocuments],
  ['History', (session) => listHistoryPage(session, null, 0)],
  ['History by type', (session) => listHistoryPage(session, 'contract', 0)],
  ['the paid totals', (session) => listPaidTotals(session, '2026-02')],
  ['a search', (session) => listSearchPage(session, ['gas'], 0)],
  ['the stale documents', (session) => listStaleDocuments(session, '2027-01-09')],
])('the query for %s neither scans nor sorts a whole table', async (_, query) => {
  expect(await listPlanSteps(query)).not.toContainEqual(expect.stringMatching(FULL_SCAN_OR_SORT));
});
