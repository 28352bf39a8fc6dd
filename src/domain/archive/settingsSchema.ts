import * as z from 'zod';

import { offsetsSchema } from '../fieldSchemas';
import {
  BACKUP_MODES,
  createDefaultSettings,
  LANGUAGES,
  THEME_PREFERENCES,
  type PortableSettings,
} from '../settings';

const { defaultOffsets } = createDefaultSettings({ languageCodes: [], regionCode: null });

/** Parsing removes the settings that belong to one phone, for export as well as for import. */
export const settingsSchema = z
  .object({
    language: z.string().toLowerCase().pipe(z.enum(LANGUAGES)).exactOptional(),
    theme: z.enum(THEME_PREFERENCES).exactOptional(),
    country: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/)
      .exactOptional(),
    notificationsOn: z.boolean().exactOptional(),
    notifyTime: z.iso.time({ precision: z.TimePrecision.Minute }).exactOptional(),
    defaultOffsets: z
      .object({
        bill: offsetsSchema.default(defaultOffsets.bill),
        warranty: offsetsSchema.default(defaultOffsets.warranty),
        contract: offsetsSchema.default(defaultOffsets.contract),
        other: offsetsSchema.default(defaultOffsets.other),
      })
      .prefault({}),
    followUpsOn: z.boolean().exactOptional(),
    backupMode: z.enum(BACKUP_MODES).exactOptional(),
    onboarded: z.boolean().exactOptional(),
    senderAddress: z.string().nullable().exactOptional(),
  } satisfies Record<keyof PortableSettings, z.ZodType>)
  .prefault({});
