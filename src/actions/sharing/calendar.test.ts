import { listAlarmHours, parseSharedEvents } from '../../../test/calendarEvents';
import { createBillInput, createContractInput, createOtherInput } from '../../../test/factories';
import { createContextWith, editDocument, saveInput } from '../../../test/testContext';
import { shareAllDeadlines } from './calendar';

async function shareEvents(context) {
  await shareAllDeadlines(context, 'Deadlines');
  return parseSharedEvents(context.services);
}

async function shareEvent(input) {
  const [event] = await shareEvents((await createContextWith(input)).context);
  return event;
}

function listAlarmDescriptions(event) {
  const alarms = event.component.getAllSubcomponents('valarm');
  return alarms.map((alarm) => alarm.getFirstPropertyValue('description'));
}

test('a bill is an all-day event on its due date', async () => {
  const { startDate, endDate } = await shareEvent(createBillInput({ dueDate: '2027-02-28' }));
  expect([startDate, endDate].map(String)).toEqual(['2027-02-28', '2027-03-01']);
});

test('a contract is an event on the last weekday for notice', async () => {
  expect(String((await shareEvent(createContractInput())).startDate)).toBe('2027-01-29');
});

test('each offset is an alarm at the notification time', async () => {
  const event = await shareEvent(createBillInput({ reminderOffsets: [7, 1, 0] }));
  expect(listAlarmHours(event)).toEqual([-7 * 24 + 9, -24 + 9, 9]);
});

test.each(['Gas, water; C:\\new', '🏠'.repeat(80), `a${'🏠'.repeat(79)}`, 'ü'.repeat(80)])(
  'the title %j survives in the event and its alarm',
  async (title) => {
    const event = await shareEvent(createBillInput({ title, reminderOffsets: [1] }));
    const texts = [event.summary, ...listAlarmDescriptions(event)];
    expect(texts).toEqual([`Due: ${title}`, `Due: ${title}`]);
  },
);

test('a line break in a title starts no property', async () => {
  const event = await shareEvent(createBillInput({ title: 'Gas\nLOCATION:Bern' }));
  expect([event.summary, event.location]).toEqual(['Due: Gas LOCATION:Bern', null]);
});

test('an edited document keeps its UID and gets a higher sequence', async () => {
  const { context, id } = await createContextWith(createBillInput());
  const [first] = await shareEvents(context);
  await editDocument(context, id, { dueDate: '2027-03-01' });
  const [second] = await shareEvents(context);
  expect([second.uid, second.sequence]).toEqual([first.uid, first.sequence + 1]);
});

test('holds the open documents that have a date', async () => {
  const { context } = await createContextWith(createBillInput({ title: 'Open' }));
  await saveInput(context, createBillInput({ isPaid: true }));
  await saveInput(context, createOtherInput());
  expect((await shareEvents(context)).map(({ summary }) => summary)).toEqual(['Due: Open']);
});

test('shares nothing when no document has a date', async () => {
  const { context } = await createContextWith(createOtherInput());
  expect(await shareAllDeadlines(context, 'Deadlines')).toBe(false);
});
