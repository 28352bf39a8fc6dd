import { listAlarmHours, parseSharedEvents } from '../calendarEvents';
import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../factories';
import { chooseCommand, launchApp, openTab, pickDate, pressButton } from './support';

async function shareBill(title = 'Electricity') {
  const services = await launchApp({ documents: [createBillInput({ title })] });
  await pressButton(title);
  await chooseCommand('Add to a calendar');
  return services;
}

test('one deadline is shared as an all-day event', async () => {
  const services = await shareBill('Gas; water, Zürich');

  const [event] = parseSharedEvents(services);

  expect(event.summary).toBe('Due: Gas; water, Zürich');
  expect(event.startDate.toString()).toBe('2027-02-05');
});

test('an event has an alarm at the time of each reminder', async () => {
  const [event] = parseSharedEvents(await shareBill());

  expect(listAlarmHours(event)).toEqual([-7 * 24 + 9, -24 + 9]);
});

test('an event keeps its UID when its date changes', async () => {
  const services = await shareBill();
  const [previousEvent] = parseSharedEvents(services);

  await pressButton('Edit');
  await pickDate('Due date', '2027-02-12');
  await pressButton('Save');
  await chooseCommand('Add to a calendar');

  const [event] = parseSharedEvents(services);
  expect(event.uid).toBe(previousEvent.uid);
  expect(event.sequence).toBeGreaterThan(previousEvent.sequence);
});

test('Settings shares every open deadline in one file', async () => {
  const services = await launchApp({
    documents: [
      createBillInput({ isPaid: true }),
      createContractInput(),
      createWarrantyInput(),
      createOtherInput({ expiryDate: null }),
    ],
  });

  await openTab('Settings');
  await pressButton('Share dates as a calendar');

  const events = parseSharedEvents(services).map(
    ({ startDate, summary }) => `${startDate} ${summary}`,
  );
  expect(events.sort()).toEqual([
    '2027-01-29 Notice must arrive: Gym membership',
    '2028-03-15 Warranty ends: Espresso machine',
  ]);
});
