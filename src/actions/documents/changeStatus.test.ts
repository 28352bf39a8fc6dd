import { createBillInput, createContractInput, createWarrantyInput } from '../../../test/factories';
import {
  createContextWith,
  editDocument,
  loadDocument,
  openAppOn,
} from '../../../test/testContext';
import { listDeadlineEvents } from '../../database/deadlineEvents';
import {
  archiveDocument,
  decideContract,
  markDocumentDone,
  restoreDocument,
  undoStatusChange,
} from './changeStatus';
import { deleteDocument } from './deleteDocument';

function listEvents(context, id) {
  return context.database.runQuery((session) => listDeadlineEvents(session, id));
}

test('Mark done records when a bill was paid', async () => {
  const { context, id } = await createContextWith(createBillInput());
  await markDocumentDone(context, id);
  expect(await loadDocument(context, id)).toMatchObject({
    status: 'done',
    details: { paidAt: '2027-01-09T07:00:00.000Z' },
  });
});

test('a second Mark done changes nothing', async () => {
  const { context, id } = await createContextWith(createBillInput({ isPaid: true }));
  expect(await markDocumentDone(context, id)).toBeNull();
});

test('Mark done tolerates a deleted document', async () => {
  const { context, id } = await createContextWith(createBillInput());
  await deleteDocument(context, id);
  expect(await markDocumentDone(context, id)).toBeNull();
});

test.each([
  ['cancelled', 12, { status: 'done', details: { outcome: 'cancelled' } }],
  ['keptWithoutReminders', 12, { status: 'done', details: { outcome: 'kept' } }],
  ['kept', 12, { status: 'active', details: { outcome: 'pending', cancelDeadline: '2028-02-01' } }],
  ['kept', 0, { status: 'done', details: { outcome: 'kept' } }],
])('the decision %s with renewalMonths %d gives %j', async (decision, renewalMonths, expected) => {
  const input = createContractInput({ minTermMonths: 36, renewalMonths });
  const { context, id } = await createContextWith(input);
  await decideContract(context, id, decision);
  expect(await loadDocument(context, id)).toMatchObject(expected);
});

test('a cancelled contract takes no second decision', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'cancelled');
  expect(await decideContract(context, id, 'kept')).toBeNull();
});

test('a cancelled contract keeps its end date', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'cancelled');
  await openAppOn(context, '2029-01-01');
  expect((await loadDocument(context, id)).details.nextEndDate).toBe('2027-05-01');
});

test('a kept deadline does not become a missed one', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await openAppOn(context, '2028-03-01');
  expect(await listEvents(context, id)).toMatchObject([
    { deadlineDate: '2027-02-01', outcome: 'kept' },
    { deadlineDate: '2028-02-01', outcome: 'missed' },
  ]);
});

test('a restored document stays active after its date', async () => {
  const { context, id } = await createContextWith(createWarrantyInput({ warrantyMonths: 1 }));
  await restoreDocument(context, id);
  await openAppOn(context, '2028-01-01');
  await editDocument(context, id, { notes: 'Ask for a goodwill repair' });
  expect((await loadDocument(context, id)).status).toBe('active');
});

test('a document that was restored before its date expires on time', async () => {
  const { context, id } = await createContextWith(createBillInput({ isPaid: true }));
  await restoreDocument(context, id);
  await openAppOn(context, '2027-02-06');
  expect(await loadDocument(context, id)).toMatchObject({
    status: 'expired',
    details: { paidAt: null },
  });
});

test('deadlines that passed while a contract was archived are not missed', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await archiveDocument(context, id);
  await openAppOn(context, '2029-01-01');
  await restoreDocument(context, id);
  expect(await listEvents(context, id)).toEqual([]);
});

describe('Undo', () => {
  test.each([
    ['Mark done', createBillInput(), markDocumentDone],
    ['Archive', createBillInput({ dueDate: '2027-01-01' }), archiveDocument],
    ['Restore', createBillInput({ isPaid: true }), restoreDocument],
    ['Kept', createContractInput(), (context, id) => decideContract(context, id, 'kept')],
  ])('of %s restores everything except updatedAt', async (_, input, changeStatus) => {
    const { context, id } = await createContextWith(input);
    const previous = await loadDocument(context, id);
    await undoStatusChange(context, await changeStatus(context, id));
    const updatedAt = '2027-01-09T07:00:00.002Z';
    expect(await loadDocument(context, id)).toEqual({ ...previous, updatedAt });
  });

  test('of Kept removes its event', async () => {
    const { context, id } = await createContextWith(createContractInput());
    await undoStatusChange(context, await decideContract(context, id, 'kept'));
    expect(await listEvents(context, id)).toEqual([]);
  });

  test('does not overwrite a later edit', async () => {
    const { context, id } = await createContextWith(createBillInput());
    const change = await markDocumentDone(context, id);
    await editDocument(context, id, { title: 'Edited' });
    await undoStatusChange(context, change);
    expect((await loadDocument(context, id)).title).toBe('Edited');
  });

  test('does not bring back a deleted document', async () => {
    const { context, id } = await createContextWith(createBillInput());
    const change = await markDocumentDone(context, id);
    await deleteDocument(context, id);
    await undoStatusChange(context, change);
    expect(await loadDocument(context, id)).toBeNull();
  });
});
