import { parseArgs } from 'node:util';

import { runSimulation } from '../test/simulation/runSimulation';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    days: { type: 'string', default: '1826' },
    documents: { type: 'string', default: '500' },
    disturbance: { type: 'string', default: '0.04' },
  },
});

async function printSimulationResults(): Promise<void> {
  const table: Record<string, Record<string, number>> = {};
  for (const [index, platform] of (['ios', 'android'] as const).entries()) {
    const eventCounts = await runSimulation({
      platform,
      seed: Number(values.seed) + index,
      dayCount: Number(values.days),
      documentCount: Number(values.documents),
      disturbanceProbability: Number(values.disturbance),
    });
    for (const [name, count] of Object.entries(eventCounts)) {
      table[name] = { ios: 0, android: 0, ...table[name], [platform]: count };
    }
  }
  console.table(Object.fromEntries(Object.entries(table).sort()));
}

// A difference from the model is an unhandled rejection, so the exit code is 1.
void printSimulationResults();
