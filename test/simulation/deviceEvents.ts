import { refreshDocuments } from '../../src/actions/documents/refreshDocuments';
import { loadSettings } from '../../src/actions/loadSettings';
import { markRemindersSeen } from '../../src/actions/notifications/markRemindersSeen';
import { startApp } from '../../src/actions/startApp';
import { DAY } from './calendar';
import { MAX_PENDING_REQUESTS } from './OperatingSystem';
import type { Simulation } from './Simulation';

const ZONES = [
  'Europe/Zurich',
  'Europe/Zurich',
  'Europe/Lisbon',
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

export function advanceTime(simulation: Simulation, instant: number) {
  const deliveries = simulation.system.setTime(instant);
  simulation.checker.checkDeliveries(deliveries);
  const latest = deliveries.findLast(({ request }) => request.documentIds.length > 0);
  if (latest && simulation.system.permission.isGranted())
    simulation.visibleRequest = latest.request;
}

/** What the app does at launch and at midnight. */
export async function refreshApp({ context, system }: Simulation) {
  await refreshDocuments(context);
  const ids = await system.notificationScheduler.listScheduledIds();
  if (ids.some((id) => id.startsWith('open-app')) && ids.length < MAX_PENDING_REQUESTS - 1) {
    throw new Error(`The notice is scheduled with only ${ids.length} pending requests`);
  }
}

export async function launchApp(simulation: Simulation) {
  simulation.countEvent('Launches');
  simulation.context = await startApp(simulation.context.services);
  await refreshApp(simulation);
}

export async function closeApp({ context, system }: Simulation) {
  if (system.discardedCount > 0) throw new Error('The operating system discarded a request');
  await markRemindersSeen(context);
  const { hasSchedulingFailed } = await loadSettings(context);
  if (hasSchedulingFailed) throw new Error('reconcileNotifications set hasSchedulingFailed');
  await context.database.close();
}

/** The journey takes a day, which exceeds the difference between any two of `ZONES`. */
function changeZone(simulation: Simulation) {
  simulation.countEvent('Journeys');
  advanceTime(simulation, simulation.system.now + DAY);
  simulation.system.setZone(simulation.random.pickItem(ZONES));
  simulation.checker.handleZoneChange();
}

function clearAlarms(simulation: Simulation) {
  simulation.countEvent('Alarm clearings');
  simulation.system.clearAlarms();
  simulation.checker.allowLoss('alarms cleared');
}

function revokePermission(simulation: Simulation) {
  simulation.countEvent('Permission revocations');
  simulation.system.permission.setPermission('denied');
}

/** What the operating system fires because of the jumps is not checked: no app can prevent it. */
async function setWrongClockAndCorrect(simulation: Simulation) {
  const { random, system, checker } = simulation;
  const correctInstant = system.now;
  const wrongInstant = correctInstant + random.pickItem([-3650, -40, -3, 3, 40, 3650]) * DAY;
  simulation.countEvent(wrongInstant > correctInstant ? 'Clock jumps forward' : 'Clock jumps back');

  system.setClock(wrongInstant);
  if (random.getBoolean(0.3)) {
    system.setTime(correctInstant);
    if (wrongInstant > correctInstant) checker.allowLoss('clock jump');
    return;
  }
  await launchApp(simulation);
  await closeApp(simulation);
  system.setClock(correctInstant);
  checker.allowLoss('launch under a wrong clock');
  checker.forgetDeliveries();

  await launchApp(simulation);
  checker.updateExpectations();
  await closeApp(simulation);
}

/** What can happen to the phone after the user has closed the app. */
export async function applyRandomDeviceEvents(simulation: Simulation, probability: number) {
  const { random, system } = simulation;
  if (random.getBoolean(0.4)) system.permission.setPermission('granted');
  if (random.getBoolean(probability)) revokePermission(simulation);
  if (random.getBoolean(probability)) await setWrongClockAndCorrect(simulation);
  if (random.getBoolean(probability)) clearAlarms(simulation);
  if (random.getBoolean(probability)) changeZone(simulation);
}
