import type { DateTime } from 'luxon';
import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/settings';

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Clock {
  /** The current time in the device's current zone. */
  getNow(): DateTime;
}

export interface DeviceInfo {
  appVersion: string;
  getLocale(): DeviceLocale;
  /** Stable on one phone, and different on a phone that was restored from its device backup. */
  getDeviceId(): Promise<string>;
}

/** `inactive` occurs on iOS only: in the app switcher and under a system prompt. */
export type AppState = 'active' | 'inactive' | 'background';

/** Each subscribe function returns the function that unsubscribes. */
export interface AppLifecycle {
  subscribeToAppState(listener: (state: AppState) => void): () => void;
  /** Android Back. The newest listener consumes the event. */
  subscribeToBackPress(listener: () => void): () => void;
  hideSplashScreen(): void;
  /** Applies the theme to system views: pickers, the keyboard and the navigation bar. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens Android's "Pause app activity if unused". Null where the system has no such setting. */
  openUnusedAppSettings: (() => Promise<void>) | null;
}

export interface Haptics {
  /** Never throws. */
  signalSuccess(): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Sharing {
  /**
   * Opens the share sheet, and resolves when it closes, whether or not the user sent the file. The
   * recipient sees the file name of `uri`, and on Android can read the file after this resolves.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens the system's save dialog and copies the file. Resolves to false when the user cancels. */
  saveFile(uri: string, mimeType: string): Promise<boolean>;
}

export interface Printer {
  /** Writes an A4 PDF without page margins to the cache directory, and returns its URI. */
  createPdf(html: string): Promise<string>;
  /** Opens the print dialog. Cancelling it is not an error. */
  printPdf(uri: string): Promise<void>;
}

/** `unavailable`: the device has no passcode, so nobody could authenticate. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface Authenticator {
  /** Asks for Face ID, a fingerprint or the device passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** An `IsoDate` or a `TimeOfDay`, by `mode`. */
  value: string;
  accessibilityLabel: string;
  /** A BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** An inline picker reports every change; a dialog reports its confirmation. */
  onChange: (value: string) => void;
  /** Only a dialog calls it. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An `inline` picker is a view for a sheet. A `dialog` opens its own window when it mounts. */
  presentation: 'inline' | 'dialog';
  PickerView: ComponentType<DateTimePickerProps>;
}
