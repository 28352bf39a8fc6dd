import * as z from 'zod';

import type { Timestamp } from '../dates';
import { ArchiveError } from './ArchiveError';
import { MANIFEST_PATH } from './archiveLayout';
import { parseJson, parseRecord } from './parseJson';
import { timestampSchema } from './valueSchemas';

const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.union([z.number(), z.string()]) });
const manifestSchema = z.object({ exportedAt: timestampSchema });

export function serializeManifest(exportedAt: Timestamp, appVersion: string): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt, appVersion }, null, 2);
}

export function parseManifest(text: string): { exportedAt: Timestamp } {
  const json = parseJson(text, MANIFEST_PATH);
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  // Wallet passes and browser extensions are also zip archives with a manifest.json.
  if (formatVersion === undefined) {
    throw new ArchiveError('notABackup', `${MANIFEST_PATH} has no formatVersion`);
  }
  if (formatVersion !== FORMAT_VERSION) {
    throw new ArchiveError('unknownFormatVersion', `formatVersion is ${formatVersion}`);
  }
  return parseRecord(manifestSchema, json, MANIFEST_PATH);
}
