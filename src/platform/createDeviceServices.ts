import { FileDigest } from '../../modules/file-digest';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import { backupDirectory } from './backupDirectory';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { database } from './database';
import { createDateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { createIncomingFiles } from './incomingFiles';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfRenderer } from './pdfRenderer';
import { printer } from './printer';
import { qrDecoder } from './qrDecoder';
import { sharing } from './sharing';
import { createSystemSettings } from './systemSettings';
import { textRecognizer } from './textRecognizer';
import { zipArchiver } from './zipArchiver';

export function createDeviceServices(): Services {
  return {
    appLifecycle,
    authenticator,
    backupDirectory,
    camera,
    clipboard,
    clock,
    database,
    dateTimePicker: createDateTimePicker(),
    deviceInfo,
    filePicker,
    fileSystem: { ...fileSystem, calculateSha256: (uri) => FileDigest.calculateSha256(uri) },
    haptics,
    imageProcessor,
    incomingFiles: createIncomingFiles(),
    notificationScheduler: createNotificationScheduler(),
    pdfRenderer,
    printer,
    qrDecoder,
    sharing,
    systemSettings: createSystemSettings(),
    textRecognizer,
    zipArchiver,
  };
}
