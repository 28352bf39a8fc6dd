import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'ch.duedates.app';

// From LOOK.md. The operating system draws these before any JavaScript runs.
const INK_COLOR = '#16171B';
const BACKGROUND_COLORS = { light: '#F7F6F2', dark: '#0E0F12' };
const ACCENT_COLORS = { light: '#2446C7', dark: '#9DB2FF' };

const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];
const OPENABLE_MIME_TYPES = [
  ...DOCUMENT_MIME_TYPES,
  'application/zip',
  'application/x-zip-compressed',
];

const config: ExpoConfig = {
  name: 'Due Dates',
  slug: 'due-dates',
  scheme: 'duedates',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './locales/en.json',
    de: './locales/de.json',
    fr: './locales/fr.json',
    it: './locales/it.json',
  },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The microphone text is never shown. The App Store requires it because expo-camera links
      // the audio APIs.
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Documents and backups',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'com.adobe.pdf',
            'public.jpeg',
            'public.png',
            'public.heic',
            'public.zip-archive',
          ],
        },
      ],
      // Makes iOS copy an opened file into the app's Inbox directory.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },

  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: INK_COLOR,
    },
    // Required for device-to-device transfer. withLocalOnlyData excludes the cloud.
    allowBackup: true,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENABLE_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },

  plugins: [
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLORS.light,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: OPENABLE_MIME_TYPES,
          multipleShareMimeTypes: DOCUMENT_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 176,
        image: './assets/splash-light.png',
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ['./plugins/withAccentColor.ts', ACCENT_COLORS],
    './plugins/withCurrentLaunchIntent.ts',
    './plugins/withLocalOnlyData.ts',
  ],
};

export default config;
