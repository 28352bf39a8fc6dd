import { sendTestReminder } from '../../src/actions/notifications/sendTestReminder';
import { DAY, HOUR, MINUTE, shiftDays, toInstant, toWallClock } from './calendar';
import {
  advanceTime,
  applyRandomDeviceEvents,
  closeApp,
  launchApp,
  refreshApp,
} from './deviceEvents';
import type { Platform } from './OperatingSystem';
import { pickInteger } from './randomInputs';
import { createSimulation, type Simulation } from './Simulation';
import {
  addDocument,
  changeSettings,
  payDueBill,
  performRandomAction,
  respondToNotification,
} from './userActions';

/** The share of the documents that the user enters on the first day. */
const INITIAL_SHARE = 0.2;

export interface SimulationOptions {
  platform: Platform;
  seed: number;
  dayCount: number;
  documentCount: number;
  /** Of each kind of disturbance after each visit. A long absence is a quarter as probable. */
  disturbanceProbability: number;
}

/** Favors the hour after the time of day, in which Android can still hold today's request. */
function pickNextLaunch(simulation: Simulation, absenceProbability: number) {
  const { random, system, model } = simulation;
  if (random.getBoolean(absenceProbability)) {
    simulation.countEvent('Absences of 2 to 8 months');
    return system.now + pickInteger(random, 60, 240) * DAY;
  }
  if (random.getBoolean(0.5)) return system.now + pickInteger(random, 1, 4 * 24 * 60) * MINUTE;
  const wallClock = `${shiftDays(system.today, 1)}T${model.settings.notifyTime}`;
  return toInstant(wallClock, system.zone) + pickInteger(random, 0, 40) * MINUTE;
}

function waitForTestReminder(simulation: Simulation) {
  advanceTime(simulation, simulation.system.now + 2 * HOUR);
  if (
    simulation.eventCounts['Test reminders fired'] !== simulation.eventCounts['Test reminders sent']
  ) {
    throw new Error('The test reminder did not arrive');
  }
}

async function simulateVisit(simulation: Simulation, documentCount: number) {
  const { random, system, model, checker } = simulation;

  async function performStep(step: (simulation: Simulation) => Promise<unknown>) {
    await step(simulation);
    checker.updateExpectations();
    const previousDate = system.today;
    advanceTime(simulation, system.now + pickInteger(random, 0, 3) * MINUTE);
    if (system.today !== previousDate) await performStep(refreshApp);
  }

  await performStep(launchApp);
  const sendsTestReminder = random.getBoolean(0.05);
  if (sendsTestReminder) {
    simulation.countEvent('Test reminders sent');
    await sendTestReminder(simulation.context);
  }
  if (!model.settings.notificationsOn && random.getBoolean(0.5)) {
    await performStep(() => changeSettings(simulation, { notificationsOn: true }));
  }
  if (random.getBoolean(0.3)) await performStep(respondToNotification);
  while ((simulation.eventCounts['Documents added'] ?? 0) < documentCount)
    await performStep(addDocument);
  while (random.getBoolean(0.6)) await performStep(performRandomAction);
  while (random.getBoolean(0.4)) await performStep(payDueBill);
  await closeApp(simulation);
  if (sendsTestReminder) waitForTestReminder(simulation);
}

/** Rejects at the first difference between the app and the model. */
export async function runSimulation(options: SimulationOptions) {
  const { platform, seed, dayCount, documentCount, disturbanceProbability } = options;
  const simulation = await createSimulation(platform, seed);
  const { system, eventCounts } = simulation;
  const startInstant = system.now;
  try {
    for (let progress = 0; progress < 1;) {
      progress = Math.min(1, (system.now - startInstant) / (dayCount * DAY));
      await simulateVisit(
        simulation,
        Math.round(documentCount * (INITIAL_SHARE + (1 - INITIAL_SHARE) * progress)),
      );
      await applyRandomDeviceEvents(simulation, disturbanceProbability);
      advanceTime(simulation, pickNextLaunch(simulation, disturbanceProbability / 4));
    }
  } catch (cause) {
    const localTime = `${toWallClock(system.now, system.zone)} ${system.zone}`;
    throw new Error(`Seed ${seed} on ${platform} failed at ${localTime}`, { cause });
  }
  return eventCounts;
}
