import type * as z from 'zod';

import { ArchiveError } from './ArchiveError';

export function parseJson(text: string, fileName: string): unknown {
  try {
    // Windows editors add a byte order mark, which JSON.parse rejects.
    return JSON.parse(text.trimStart());
  } catch (cause) {
    throw new ArchiveError('malformedJson', `${fileName} is not valid JSON`, { cause });
  }
}

/** `location` names the record in the error message: `documents[3]`. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  location: string,
): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const details = result.error.issues.map(
    ({ path, message }) => `${[location, ...path].join('.')}: ${message}`,
  );
  throw new ArchiveError('invalidRecord', details.join('; '));
}
