import { z } from 'zod';

import { SAMPLE_NAMES } from './samples/sampleNames';

const scenarioSchema = z.object({
  /** Resets the storage once, to a household or to a fresh install. */
  data: z.enum(['samples', 'empty']).optional(),
  /** `2027-01-09`, which starts at 08:00, or `2027-01-09T18:30`. */
  today: z.union([z.iso.date(), z.iso.datetime({ local: true })]).optional(),
  locale: z
    .string()
    .regex(/^[a-z]{2}(-[A-Z]{2})?$/)
    .default('en-CH'),
  camera: z.literal('denied').optional(),
  notifications: z.literal('denied').optional(),
  /** The service that fails or never answers. */
  failure: z.enum(['startup', 'lists', 'loading', 'render', 'backup', 'zipping']).optional(),
  /** The document in front of the camera. */
  sample: z.enum(SAMPLE_NAMES).default('electricity'),
  /** The result of each Face ID or passcode prompt. */
  authentication: z.enum(['success', 'failure', 'unavailable']).default('success'),
});

/** The preview's query parameters. */
export type Scenario = z.infer<typeof scenarioSchema>;

/** The address bar is the only source. Outside the phone frame, `parent` is this window. */
export function getScenario(): Scenario {
  const parameters = new URLSearchParams(parent.location.search);
  const result = scenarioSchema.safeParse(Object.fromEntries(parameters));
  if (!result.success) throw new Error(`Invalid query parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Rewrites the address without a reload. An undefined value removes its parameter. */
export function updateScenario(changes: Partial<Scenario>): void {
  const url = new URL(parent.location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  parent.history.replaceState(null, '', url.href);
}
