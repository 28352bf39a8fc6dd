import { listDocuments } from '../src/database/readDocuments';
import type { BillDetails, DocumentBase } from '../src/domain/document';
import type { BillInput } from '../src/domain/documentInput';
import { createBillInput } from './factories';
import { createTestContext, saveInput, type TestContext } from './testContext';

/** A phone on 2027-01-09 with the series `rent`, whose first period is due on 2027-02-05. */
export async function createMonthlyBill(overrides: Partial<BillInput> = {}) {
  const context = await createTestContext();
  await saveInput(context, createBillInput({ intervalMonths: 1, ...overrides }), { id: 'rent' });
  return context;
}

/** The value of `field` in each stored bill, by period index. */
export async function listPeriods(
  context: TestContext,
  field: keyof DocumentBase | keyof BillDetails,
) {
  const documents = await context.database.runQuery((session) => listDocuments(session));
  return documents
    .filter((document) => document.type === 'bill')
    .map((bill) => ({ ...bill, ...bill.details }))
    .sort((first, second) => first.periodIndex! - second.periodIndex!)
    .map((bill) => bill[field]);
}
