import { version } from '../../package.json';
import type { PickedFile } from '../../src/services/capture';
import type { Services } from '../../src/services/Services';
import { createEventQueue } from '../../test/fakes/eventQueue';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { getScenario } from '../scenario';
import { appLifecycle, simulateAppSwitch } from './appLifecycle';
import { backupDirectory } from './backupDirectory';
import { CameraView } from './CameraView';
import { clock } from './clock';
import { sqlDriver } from './database';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { notificationScheduler } from './notificationScheduler';
import { pdfRenderer } from './pdfRenderer';
import { createPermissionService, grantAllPermissions } from './permission';
import { PickerView } from './PickerView';
import { printer } from './printer';
import { qrDecoder } from './qrDecoder';
import { sharing } from './sharing';
import { textRecognizer } from './textRecognizer';
import { zipArchiver } from './zipArchiver';

export const incomingFiles = createEventQueue<PickedFile[]>();

export const previewServices: Services = {
  appLifecycle,
  authenticator: {
    authenticateUser: async () => getScenario().authentication,
    // A browser has no app switcher.
    setAppSwitcherProtection: async () => {},
  },
  backupDirectory,
  camera: { ...createPermissionService('camera'), CameraView },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  clock,
  database: sqlDriver,
  dateTimePicker: { presentation: 'inline', PickerView },
  deviceInfo: {
    appVersion: version,
    getLocale() {
      const { language, region = null } = new Intl.Locale(getScenario().locale);
      return { languageCodes: [language], regionCode: region };
    },
    getDeviceId: async () => 'preview',
  },
  filePicker,
  fileSystem,
  haptics: createFakeHaptics(),
  imageProcessor,
  incomingFiles,
  notificationScheduler,
  pdfRenderer,
  printer,
  qrDecoder,
  sharing,
  systemSettings: {
    async openAppSettings() {
      grantAllPermissions();
      await simulateAppSwitch();
    },
    openUnusedAppSettings: simulateAppSwitch,
  },
  textRecognizer,
  zipArchiver,
};
