import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocatedFile } from '../domain/attachments';
import type { DocumentSource, DocumentType } from '../domain/document';
import type { PickedFile } from '../services/capture';

/** What captured pages are for. */
type CaptureTarget =
  | { kind: 'newDocument' }
  | { kind: 'morePages'; draftId: string }
  | { kind: 'paymentSlip'; billId: string };

export interface CaptureRequest {
  target: CaptureTarget;
  maxPageCount: number;
}

export type FoldersParams = {
  FolderOverview: undefined;
  Folder: { type: DocumentType };
};

export type TabParams = {
  Upcoming: undefined;
  Folders: NavigatorScreenParams<FoldersParams> | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  Scanner: CaptureRequest;
  Analysis: CaptureRequest & {
    files: PickedFile[];
    source: DocumentSource;
    livePayload: string | null;
  };
  Review: { draftId: string; itemIndex: number };
  Pages: { draftId: string };
  Crop: { draftId: string; fileIndex: number };
  Detail: { documentId: string };
  PageViewer: { files: LocatedFile[]; initialPageIndex: number };
  NoticeLetter: { documentId: string };
  Country: undefined;
  DefaultReminders: undefined;
  ReminderCheck: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
