/** Measures page-corner detection on generated photos. See docs/cropping.md. */
import { parseArgs } from 'node:util';

import { median } from 'es-toolkit/math/median';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod';

import { detectPageCorners } from '../src/analysis/pageCorners/detectPageCorners';
import { classifyCrop, type CropOutcome } from '../test/photos/classifyCrop';
import { generatePhoto, type SceneName } from '../test/photos/generatePhoto';
import { AMBIGUOUS_SCENES, VISIBLE_EDGE_SCENES } from '../test/photos/scenes';

interface Measurement {
  sceneName: SceneName;
  seed: number;
  outcome: CropOutcome;
  durationMs: number;
}

const MIN_ACCURACY = 0.9;

function measurePhoto(sceneName: SceneName, seed: number): Measurement {
  const photo = generatePhoto(sceneName, seed);
  const startTime = performance.now();
  const corners = detectPageCorners(photo.image);
  const durationMs = performance.now() - startTime;
  return { sceneName, seed, outcome: classifyCrop(photo, corners), durationMs };
}

function countOutcomes(measurements: Measurement[]): Record<CropOutcome, number> {
  const counts = { accurate: 0, inaccurate: 0, wholeImage: 0, contentLost: 0 };
  measurements.forEach(({ outcome }) => counts[outcome]++);
  return counts;
}

function parseSeeds(): number[] {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '500000' },
      count: { type: 'string', default: '400' },
    },
  });
  const firstSeed = z.coerce.number().int().nonnegative().parse(values['first-seed']);
  return range(firstSeed, firstSeed + z.coerce.number().int().positive().parse(values.count));
}

const seeds = parseSeeds();
const sceneNames = Object.keys({ ...VISIBLE_EDGE_SCENES, ...AMBIGUOUS_SCENES }) as SceneName[];
const measurements = sceneNames.flatMap((name) => seeds.map((seed) => measurePhoto(name, seed)));

const rows = sceneNames.map((name) => [
  name,
  countOutcomes(measurements.filter(({ sceneName }) => sceneName === name)),
]);
console.table(Object.fromEntries(rows));

const visibleEdges = measurements.filter(({ sceneName }) => sceneName in VISIBLE_EDGE_SCENES);
const accuracy = countOutcomes(visibleEdges).accurate / visibleEdges.length;
console.log(
  `Accurate with visible edges: ${(100 * accuracy).toFixed(1)}% of ${visibleEdges.length}`,
);

const losses = measurements.filter(({ outcome }) => outcome === 'contentLost');
console.log(`Content lost: ${losses.length} of ${measurements.length}`);
losses.forEach(({ sceneName, seed }) => console.log(`  ${sceneName}, seed ${seed}`));

const durations = measurements.map(({ durationMs }) => Math.round(durationMs));
console.log(`Detection time: median ${median(durations)} ms, maximum ${Math.max(...durations)} ms`);

process.exitCode = accuracy >= MIN_ACCURACY && losses.length === 0 ? 0 : 1;
