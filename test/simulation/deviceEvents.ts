import { refreshDocuments } from '../../src/actions/documents/refreshDocuments';
import { markRemindersSeen } from '../../src/actions/notifications/markRemindersSeen';
import { startApp } from '../../src/actions/startApp';
import { getSettings } from '../../src/database/settings';
import { DAY } from './calendar';
import { MAX_PENDING_REQUESTS } from './OperatingSystem';
import type { World } from './World';

const ZONES = [
  'Europe/Zurich',
  'Europe/Zurich',
  'Europe/Lisbon',
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

export function advanceTime(world: World, instant: number) {
  const deliveries = world.system.setTime(instant);
  world.checker.checkDeliveries(deliveries);
  const latest = deliveries.findLast(({ request }) => request.documentIds.length > 0);
  if (latest && world.system.permission.isGranted()) world.visibleRequest = latest.request;
}

/** What the app does at launch and at midnight. */
export async function refreshApp({ context, system }: World) {
  await refreshDocuments(context);
  const ids = await system.notificationScheduler.listScheduledIds();
  if (ids.some((id) => id.startsWith('open-app')) && ids.length < MAX_PENDING_REQUESTS - 1) {
    throw new Error(`The notice is scheduled with only ${ids.length} pending requests`);
  }
}

export async function launchApp(world: World) {
  world.countEvent('Launches');
  world.context = await startApp(world.context.services);
  await refreshApp(world);
}

export async function closeApp({ context, system }: World) {
  if (system.discardedCount > 0) throw new Error('The operating system discarded a request');
  await markRemindersSeen(context);
  const { hasSchedulingFailed } = await context.database.runQuery(getSettings);
  if (hasSchedulingFailed) throw new Error('reconcileNotifications set hasSchedulingFailed');
  await context.database.close();
}

/** The journey takes a day, which exceeds the difference between any two of `ZONES`. */
function changeZone(world: World) {
  world.countEvent('Journeys');
  advanceTime(world, world.system.now + DAY);
  world.system.setZone(world.random.pickItem(ZONES));
  world.checker.handleZoneChange();
}

function clearAlarms(world: World) {
  world.countEvent('Alarm clearings');
  world.system.clearAlarms();
  world.checker.allowLoss('alarms cleared');
}

function revokePermission(world: World) {
  world.countEvent('Permission revocations');
  world.system.permission.setPermission('denied');
}

/** What the operating system fires because of the jumps is not checked: no app can prevent it. */
async function setWrongClockAndCorrect(world: World) {
  const { random, system, checker } = world;
  const correctInstant = system.now;
  const wrongInstant = correctInstant + random.pickItem([-3650, -40, -3, 3, 40, 3650]) * DAY;
  world.countEvent(wrongInstant > correctInstant ? 'Clock jumps forward' : 'Clock jumps back');

  system.setClock(wrongInstant);
  if (random.getBoolean(0.3)) {
    system.setTime(correctInstant);
    if (wrongInstant > correctInstant) checker.allowLoss('clock jump');
    return;
  }
  await launchApp(world);
  await closeApp(world);
  system.setClock(correctInstant);
  checker.allowLoss('launch under a wrong clock');
  checker.forgetDeliveries();

  await launchApp(world);
  checker.updateExpectations();
  await closeApp(world);
}

/** What can happen to the phone after the user has closed the app. */
export async function applyRandomDeviceEvents(world: World, probability: number) {
  const { random, system } = world;
  if (random.getBoolean(0.4)) system.permission.setPermission('granted');
  if (random.getBoolean(probability)) revokePermission(world);
  if (random.getBoolean(probability)) await setWrongClockAndCorrect(world);
  if (random.getBoolean(probability)) clearAlarms(world);
  if (random.getBoolean(probability)) changeZone(world);
}
