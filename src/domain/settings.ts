import type { CountryCode } from './countries';
import type { TimeOfDay, Timestamp } from './dates';
import type { DocumentType } from './document';

export const LANGUAGES = ['en', 'de', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const BACKUP_MODES = ['manual', 'weekly', 'monthly'] as const;
export type BackupMode = (typeof BACKUP_MODES)[number];

export type DefaultOffsets = Record<DocumentType, number[]>;

/** The settings that an archive carries to another phone. */
export interface PortableSettings {
  language: Language;
  theme: ThemePreference;
  country: CountryCode;
  notificationsOn: boolean;
  notifyTime: TimeOfDay;
  defaultOffsets: DefaultOffsets;
  followUpsOn: boolean;
  backupMode: BackupMode;
  onboarded: boolean;
  /** The user's name and postal address for notice letters, one line each. */
  senderAddress: string | null;
}

/** The settings that belong to one phone. Export omits them and import keeps them. */
interface DeviceSettings {
  /** A persisted content URI on Android, a base64 bookmark on iOS. */
  backupDirectoryUri: string | null;
  backupDirectoryName: string | null;
  lastBackupAt: Timestamp | null;
  hasBackupFailed: boolean;
  hasSuggestedBackup: boolean;
  hasSchedulingFailed: boolean;
  hasOfferedUnusedAppSettings: boolean;
  appLockOn: boolean;
}

export type Settings = PortableSettings & DeviceSettings;

export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  // A region can be a UN M49 area such as 150 (Europe), which is not a country.
  const country = /^[A-Z]{2}$/.exec(locale.regionCode ?? '')?.[0] ?? 'CH';
  return {
    language: locale.languageCodes.find(isLanguage) ?? 'en',
    theme: 'system',
    country,
    notificationsOn: true,
    notifyTime: '09:00',
    defaultOffsets: { bill: [7, 1], warranty: [30], contract: [60, 14], other: [90, 30] },
    followUpsOn: true,
    backupMode: 'manual',
    onboarded: false,
    senderAddress: null,
    backupDirectoryUri: null,
    backupDirectoryName: null,
    lastBackupAt: null,
    hasBackupFailed: false,
    hasSuggestedBackup: false,
    hasSchedulingFailed: false,
    hasOfferedUnusedAppSettings: false,
    appLockOn: false,
  };
}
