import { createContractInput } from '../../../test/factories';
import {
  createContextWith,
  editDocument,
  loadDocument,
  openAppOn,
} from '../../../test/testContext';
import { listDeadlineEvents } from '../../database/deadlineEvents';
import { decideContract, restoreDocument, undoStatusChange } from './changeStatus';

/** The contract renews on 2027-05-01, and its deadline passed on 2027-02-01. */
async function cancelAfterDeadline() {
  const { context, id } = await createContextWith(createContractInput());
  await openAppOn(context, '2027-02-03');
  const change = await decideContract(context, id, 'cancelledEarlier');
  const listEvents = () => context.database.runQuery((session) => listDeadlineEvents(session, id));
  return { context, id, change, listEvents };
}

test('a cancellation that is recorded after its deadline keeps that end', async () => {
  const { context, id } = await cancelAfterDeadline();
  expect(await loadDocument(context, id)).toMatchObject({
    details: { outcome: 'cancelled', nextEndDate: '2027-05-01' },
  });
});

test('a cancellation that is recorded after its deadline removes the missed event', async () => {
  const { listEvents } = await cancelAfterDeadline();
  expect(await listEvents()).toEqual([]);
});

test('undoing that cancellation records the deadline as missed again', async () => {
  const { context, change, listEvents } = await cancelAfterDeadline();
  await undoStatusChange(context, change!);
  expect(await listEvents()).toMatchObject([{ deadlineDate: '2027-02-01', outcome: 'missed' }]);
});

test('correcting the terms after that cancellation keeps its end', async () => {
  const { context, id } = await cancelAfterDeadline();
  await editDocument(context, id, { minTermMonths: 24 });
  expect(await loadDocument(context, id)).toMatchObject({ details: { nextEndDate: '2027-05-01' } });
});

test('that cancellation can be recorded again after Restore', async () => {
  const { context, id } = await cancelAfterDeadline();
  await restoreDocument(context, id);
  await decideContract(context, id, 'cancelledEarlier');
  expect(await loadDocument(context, id)).toMatchObject({ details: { nextEndDate: '2027-05-01' } });
});

test('cancelling after "Kept" ends the contract on the earliest possible date', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await decideContract(context, id, 'cancelled');
  expect(await loadDocument(context, id)).toMatchObject({ details: { nextEndDate: '2027-05-01' } });
});

test('editing a kept contract adds no reminder for the answered deadline', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await openAppOn(context, '2027-01-20');
  await editDocument(context, id, { notes: 'Locker 12' });
  expect(await loadDocument(context, id)).toMatchObject({ reminderOffsets: [60, 14] });
});

test('a later deadline of a kept contract gets "on the day" when its reminders are past', async () => {
  const { context, id } = await createContextWith(createContractInput());
  await decideContract(context, id, 'kept');
  await openAppOn(context, '2027-10-25');
  await editDocument(context, id, { noticeValue: 6 });
  expect(await loadDocument(context, id)).toMatchObject({ reminderOffsets: [60, 14, 0] });
});
