import type { ActionContext } from '../../src/actions/ActionContext';
import { startApp } from '../../src/actions/startApp';
import type { NotificationRequest } from '../../src/services/notifications';
import { createTestServices } from '../fakes/createTestServices';
import { Random } from '../photos/random';
import { DeliveryChecker } from './DeliveryChecker';
import { HouseholdModel } from './HouseholdModel';
import { OperatingSystem, type Platform } from './OperatingSystem';

const START_INSTANT = Date.parse('2027-01-09T07:00Z');

/** The state of one run: the real app on a fake operating system, and the model beside it. */
export interface Simulation {
  random: Random;
  system: OperatingSystem;
  model: HouseholdModel;
  checker: DeliveryChecker;
  context: ActionContext;
  /** The latest reminder that the user can respond to. */
  visibleRequest: NotificationRequest | null;
  eventCounts: Record<string, number>;
  countEvent(name: string): number;
}

export async function createSimulation(platform: Platform, seed: number): Promise<Simulation> {
  const system = new OperatingSystem(platform, START_INSTANT, new Random(-seed));
  const { clock, notificationScheduler } = system;
  const model = new HouseholdModel();
  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  return {
    random: new Random(seed),
    system,
    model,
    checker: new DeliveryChecker(system, model, countEvent),
    context: await startApp({ ...createTestServices(), clock, notificationScheduler }),
    visibleRequest: null,
    eventCounts,
    countEvent,
  };
}
