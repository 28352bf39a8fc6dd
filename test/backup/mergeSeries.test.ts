import { markDocumentDone, undoStatusChange } from '../../src/actions/documents/changeStatus';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import type { BillInput } from '../../src/domain/documentInput';
import { createBillInput, createWarrantyInput } from '../factories';
import {
  createTestContext,
  loadDocument,
  openAppOn,
  saveInput,
  type TestContext,
} from '../testContext';
import { exportBytes, inspectBytes, mergeInto, restoreOnNewPhone } from './archives';
import { listDocumentIds } from './state';

// Both phones start with the periods `rent`, due on 10 January, and `rent_1`, due on 10 February.
let local: TestContext;
let remote: TestContext;
beforeEach(async () => {
  const now = '2027-01-15T08:00';
  local = await createTestContext({ now });
  await saveRent(local, 'rent');
  remote = await restoreOnNewPhone(await exportBytes(local), { now });
  local.services.clock.setNow('2027-01-15T09:00');
  remote.services.clock.setNow('2027-01-15T10:00');
});

function saveRent(context: TestContext, id: string, overrides: Partial<BillInput> = {}) {
  const rent = { title: 'Rent', dueDate: '2027-01-10', amount: 100, intervalMonths: 1 } as const;
  return saveInput(context, createBillInput({ ...rent, ...overrides }), { id });
}

function raiseRent(context: TestContext, amount: number) {
  return saveRent(context, 'rent', { amount, appliesToLaterPeriods: true });
}

test('periods that both phones generated exist once', async () => {
  await openAppOn(local, '2027-02-20');
  await openAppOn(remote, '2027-02-20');
  await mergeInto(local, remote);
  expect(await listDocumentIds(local)).toEqual(['rent', 'rent_1', 'rent_2']);
});

test('the newer series applies to periods that only this phone has generated', async () => {
  await raiseRent(remote, 200);
  await openAppOn(local, '2027-02-20');
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'rent_2')).toMatchObject({ details: { amount: 200 } });
});

test('the older series changes no period', async () => {
  await raiseRent(local, 150);
  await raiseRent(remote, 200);
  await mergeInto(remote, local);
  expect(await loadDocument(remote, 'rent_1')).toMatchObject({ details: { amount: 200 } });
});

test('Paid stays when a newer series arrives', async () => {
  await markDocumentDone(local, 'rent_1');
  await raiseRent(remote, 200);
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'rent_1')).toMatchObject({
    status: 'done',
    details: { amount: 100 },
  });
});

describe('a generated period with a later updatedAt', () => {
  beforeEach(async () => {
    await markDocumentDone(local, 'rent_1');
    await undoStatusChange(remote, (await markDocumentDone(remote, 'rent_1'))!);
  });

  test('does not replace Paid', async () => {
    await mergeInto(local, remote);
    expect(await loadDocument(local, 'rent_1')).toMatchObject({ status: 'done' });
  });

  test('is replaced by Paid', async () => {
    await mergeInto(remote, local);
    expect(await loadDocument(remote, 'rent_1')).toMatchObject({ status: 'done' });
  });
});

describe('a deleted period', () => {
  beforeEach(() => deleteDocument(local, 'rent_1'));

  test('stays deleted when a newer series arrives', async () => {
    await raiseRent(remote, 200);
    await mergeInto(local, remote);
    expect(await listDocumentIds(local)).toEqual(['rent', 'rent_2']);
  });

  test('stays deleted when the other phone paid it', async () => {
    await markDocumentDone(remote, 'rent_1');
    await mergeInto(local, remote);
    expect(await listDocumentIds(local)).toEqual(['rent', 'rent_2']);
  });

  test('does not count as added', async () => {
    const { summary } = await inspectBytes(local, await exportBytes(remote));
    expect(summary).toMatchObject({ addedCount: 0, updatedCount: 0 });
  });

  test('is deleted on the phone with the newer series', async () => {
    await raiseRent(remote, 200);
    await mergeInto(remote, local);
    expect(await listDocumentIds(remote)).toEqual(['rent', 'rent_2']);
  });

  test('is kept on the phone whose user changed it', async () => {
    await markDocumentDone(remote, 'rent_1');
    await mergeInto(remote, local);
    expect(await loadDocument(remote, 'rent_1')).toMatchObject({ status: 'done' });
  });

  test('does not hide the period with its index after the interval changed', async () => {
    await saveRent(remote, 'rent', { intervalMonths: 3 });
    await mergeInto(local, remote);
    expect(await loadDocument(local, 'rent_1')).toMatchObject({
      details: { dueDate: '2027-04-10' },
    });
  });
});

test('a series that the other phone ended generates no more periods', async () => {
  await deleteDocument(remote, 'rent_1', { endsSeries: true });
  await openAppOn(local, '2027-04-20');
  await mergeInto(local, remote);
  expect(await listDocumentIds(local)).toEqual(['rent']);
});

describe('a series that was stopped on this phone', () => {
  beforeEach(() => saveRent(local, 'rent', { intervalMonths: null }));

  test('is not started again by an older archive', async () => {
    await mergeInto(local, remote);
    expect(await listDocumentIds(local)).toEqual(['rent']);
  });

  test('does not lose a period that the other phone paid', async () => {
    await markDocumentDone(remote, 'rent_1');
    await mergeInto(local, remote);
    expect(await loadDocument(local, 'rent_1')).toMatchObject({ status: 'done' });
  });
});

test('a period that became a warranty is not generated again', async () => {
  await saveInput(local, createWarrantyInput(), { id: 'rent_1' });
  await saveRent(remote, 'rent', { intervalMonths: 3 });
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'rent_1')).toMatchObject({ type: 'warranty' });
});

test('a period that started a series of its own is not generated again', async () => {
  await saveInput(local, createWarrantyInput(), { id: 'rent_1' });
  await saveRent(local, 'rent_1', { title: 'Parking' });
  await saveRent(remote, 'rent', { intervalMonths: 3 });
  await mergeInto(local, remote);
  expect(await loadDocument(local, 'rent_1')).toMatchObject({ title: 'Parking' });
});
