import { createContext, use } from 'react';

import type {
  Camera,
  FilePicker,
  ImageProcessor,
  IncomingFiles,
  PdfRenderer,
  QrDecoder,
  TextRecognizer,
} from './capture';
import type { NotificationScheduler } from './notifications';
import type { BackupDirectory, FileSystem, SqlDriver, ZipArchiver } from './storage';
import type {
  AppLifecycle,
  Authenticator,
  Clipboard,
  Clock,
  DateTimePicker,
  DeviceInfo,
  Haptics,
  Printer,
  Sharing,
  SystemSettings,
} from './system';

/** Everything that the device provides. An entry point builds it and passes it to `<App>`. */
export interface Services {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  backupDirectory: BackupDirectory;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  database: SqlDriver;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  incomingFiles: IncomingFiles;
  notificationScheduler: NotificationScheduler;
  pdfRenderer: PdfRenderer;
  printer: Printer;
  qrDecoder: QrDecoder;
  sharing: Sharing;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
  zipArchiver: ZipArchiver;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
