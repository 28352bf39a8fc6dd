import type { Services } from '../../src/services/Services';
import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeAuthenticator } from './authenticator';
import { createFakeBackupDirectory } from './backupDirectory';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeClock } from './clock';
import { createFakeSqlDriver } from './database';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeDeviceInfo } from './deviceInfo';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileSystem } from './fileSystem';
import { createFakeHaptics } from './haptics';
import { createFakeImageProcessor } from './imageProcessor';
import { createFakeIncomingFiles } from './incomingFiles';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakePdfRenderer } from './pdfRenderer';
import { createFakePrinter } from './printer';
import { createFakeQrDecoder } from './qrDecoder';
import { createFakeSharing } from './sharing';
import { createFakeSystemSettings } from './systemSettings';
import { createFakeTextRecognizer } from './textRecognizer';
import { createFakeZipArchiver } from './zipArchiver';

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * One simulated phone. Starting the app again with the same services is a restart. The benchmark
 * runs these fakes in plain Node, so they depend on neither React Native nor Jest.
 */
export function createTestServices({
  now = '2027-01-09T08:00',
  zone = 'Europe/Zurich',
  locale = 'en-CH',
} = {}) {
  const clock = createFakeClock(now, zone);
  const fileSystem = createFakeFileSystem();
  return {
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    backupDirectory: createFakeBackupDirectory(fileSystem),
    camera: createFakeCamera(fileSystem),
    clipboard: createFakeClipboard(),
    clock,
    database: createFakeSqlDriver(),
    dateTimePicker: createFakeDateTimePicker(),
    deviceInfo: createFakeDeviceInfo(locale),
    filePicker: createFakeFilePicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imageProcessor: createFakeImageProcessor(fileSystem),
    incomingFiles: createFakeIncomingFiles(fileSystem),
    notificationScheduler: createFakeNotificationScheduler(clock),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    printer: createFakePrinter(fileSystem),
    qrDecoder: createFakeQrDecoder(fileSystem),
    sharing: createFakeSharing(fileSystem),
    systemSettings: createFakeSystemSettings(),
    textRecognizer: createFakeTextRecognizer(fileSystem),
    zipArchiver: createFakeZipArchiver(fileSystem),
  } satisfies Services;
}
