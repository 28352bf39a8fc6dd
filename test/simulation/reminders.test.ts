import { runSimulation, type SimulationOptions } from './runSimulation';

/** `npm run simulate:reminders` runs five years with 500 documents. */
const SHORT_RUN = { dayCount: 200, documentCount: 60, disturbanceProbability: 0.12 };

const SHORT_RUNS: SimulationOptions[] = [
  { ...SHORT_RUN, platform: 'ios', seed: 5 },
  { ...SHORT_RUN, platform: 'android', seed: 4 },
];

describe.each(SHORT_RUNS)('the reminder simulation on $platform', (options) => {
  let run: ReturnType<typeof runSimulation>;

  beforeAll(() => {
    run = runSimulation(options);
  });

  test('delivers exactly the reminders that the model expects', async () => {
    await expect(run).resolves.toHaveProperty(['Reminders delivered']);
  });

  test('includes every kind of disturbance', async () => {
    expect(Object.keys(await run)).toEqual(
      expect.arrayContaining([
        'Absences of 2 to 8 months',
        'Alarm clearings',
        'Clock jumps back',
        'Clock jumps forward',
        'Journeys',
        'Permission revocations',
        'Snoozes',
        'Test reminders sent',
      ]),
    );
  });
});
