import * as z from 'zod';

import { amountSchema } from '../fieldSchemas';
import { parseDecimalString } from '../money';

/** An absent field is null. */
export function orNull<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().default(null);
}

/** The alphabet of nanoid, which includes that of UUIDs. */
export const idSchema = z.string().regex(/^[\w-]+$/);
export const nullableTextSchema = orNull(z.string());
export const flagSchema = z.boolean().default(false);

/**
 * A date that the app calculated or read from the clock, which can be outside the range for typed
 * dates. The bounds keep all date arithmetic within four-digit years.
 */
export const derivedDateSchema = z.iso.date().refine((date) => date >= '1900' && date < '9000');

/** Any precision and UTC offset becomes a `Timestamp`. Without an offset, the time is local. */
export const timestampSchema = z
  .string()
  // SQL writes a space for the `T`, and strftime writes the offset without a colon.
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, local: true }))
  .refine((text) => text >= '1900' && text < '9000')
  .transform((text) => new Date(text).toISOString());

/** `"120.50"` or `120.5` becomes 12050. */
export const decimalAmountSchema = z
  .union([z.string(), z.number().transform(String)])
  .pipe(z.string().regex(/^\d+(\.\d{1,2})?$/))
  .transform(parseDecimalString)
  .pipe(amountSchema);
