import { isImportableUri } from './incomingUris';

jest.mock('expo-application', () => ({ applicationId: 'ch.duedates.app' }));
jest.mock('expo-file-system', () => ({
  Paths: {
    document: { uri: 'file:///var/app/Documents/' },
    cache: { uri: 'file:///var/app/Library/Caches/' },
  },
}));

test.each([
  'content://org.example.mail/attachments/17',
  'file:///var/app/Documents/Inbox/Bill.pdf',
  'file:///private/var/app/Documents/Inbox/M%C3%A4rz%202027.pdf',
  'file:///private/var/app/tmp/ch.duedates.app-Inbox/Bill.pdf',
])('%s is importable', (uri) => {
  expect(isImportableUri(uri)).toBe(true);
});

test.each([
  'file:///var/app/Documents/SQLite/due-dates.db',
  'file:///var/app/Library/Caches/draft.jpg',
  'file:///var/app/Documents/Inbox/../attachments/a.pdf',
  'file:///var/app/Documents/Inbox/..%2Fattachments%2Fa.pdf',
  'file:///var/app/Documents/Inbox%2F..',
  'file:///var/app/Documents/Inbox/',
  'file:///var/other/Documents/Inbox/Bill.pdf',
  'content://ch.duedates.app.SharingFileProvider/expo_files/SQLite/due-dates.db',
  'content://0@ch.duedates.app.SharingFileProvider/expo_files/a.pdf',
  'content://0%40ch%2Eduedates.app.SharingFileProvider/expo_files/a.pdf',
])('%s is refused', (uri) => {
  expect(isImportableUri(uri)).toBe(false);
});
