import { createBillInput, createWarrantyInput } from '../../test/factories';
import { createMonthlyBill, listPeriods } from '../../test/recurringBills';
import { createContextWith, loadDocument } from '../../test/testContext';
import { loadSettings } from './loadSettings';
import { updateSettings } from './updateSettings';

async function setBillOffsets(context, offsets) {
  const { defaultOffsets } = await loadSettings(context);
  await updateSettings(context, { defaultOffsets: { ...defaultOffsets, bill: offsets } });
}

test.each([
  ['change a bill with the default', createBillInput(), [14, 3]],
  ['do not change a bill with edited offsets', createBillInput({ reminderOffsets: [2] }), [2]],
  ['do not change a warranty', createWarrantyInput(), [30]],
])('new default offsets for bills %s', async (_, input, expectedOffsets) => {
  const { context, id } = await createContextWith(input);
  const previous = await loadDocument(context, id);
  await setBillOffsets(context, [3, 14]);
  expect(await loadDocument(context, id)).toEqual({
    ...previous,
    reminderOffsets: expectedOffsets,
  });
});

test('a longer default offset creates the period that it reminds of', async () => {
  const context = await createMonthlyBill({ dueDate: '2027-01-10', intervalMonths: 3 });
  await setBillOffsets(context, [91]);
  expect(await listPeriods(context, 'reminderOffsets')).toEqual([[91], [91]]);
});

test('invalid default offsets change nothing', async () => {
  const { context } = await createContextWith(createBillInput());
  await expect(setBillOffsets(context, [400])).rejects.toThrow('offsetOutOfRange');
  expect((await loadSettings(context)).defaultOffsets.bill).toEqual([7, 1]);
});
