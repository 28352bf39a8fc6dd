import type { IsoDate } from '../dates';

const KEPT_BACKUP_COUNT = 3;
/** Captures the device tag and the sequence number. */
const BACKUP_FILE_NAME = /^due-dates-\d{4}-\d\d-\d\d-([\da-f]+)-(\d+)\.zip$/;

interface BackupRotation {
  fileName: string;
  /** To delete after the new file is verified. */
  obsoleteFileNames: string[];
}

/** Orders this phone's files by sequence number, because a wrong clock falsifies their dates. */
export function planBackupRotation(
  existingFileNames: readonly string[],
  deviceTag: string,
  today: IsoDate,
): BackupRotation {
  const ownFiles = existingFileNames
    .flatMap((name) => {
      const [, tag, sequenceNumber] = BACKUP_FILE_NAME.exec(name) ?? [];
      return tag === deviceTag ? [{ name, sequenceNumber: Number(sequenceNumber) }] : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
  const nextSequenceNumber = (ownFiles[0]?.sequenceNumber ?? 0) + 1;
  return {
    fileName: `due-dates-${today}-${deviceTag}-${nextSequenceNumber}.zip`,
    obsoleteFileNames: ownFiles.slice(KEPT_BACKUP_COUNT - 1).map(({ name }) => name),
  };
}
