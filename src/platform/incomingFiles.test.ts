import { setImmediate as flushPromises } from 'node:timers/promises';

import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { createIncomingFiles } from './incomingFiles';

let mockSharedPayloads;

jest.mock('expo-application', () => ({ applicationId: 'ch.duedates.app' }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads() {
    const { OS } = jest.requireActual('react-native').Platform;
    if (OS === 'ios') throw new Error('Failed to resolve the app group id');
    return mockSharedPayloads;
  },
  clearSharedPayloads() {
    mockSharedPayloads = [];
  },
}));

const INBOX_URI = 'file:///mock/Documents/Inbox/Bill.pdf';
const CONTENT_URI = 'content://org.example.mail/attachments/Bill.pdf';
const SHARE_URL = 'duedates://expo-sharing';
const EXPECTED_FILE = { name: 'Bill.pdf', uri: expect.stringContaining('file:///mock/cache/') };

const urlListeners = new Set();
const onFiles = jest.fn();
const onError = jest.fn();
let incomingFiles;

function createFile(uri) {
  new File(uri).create({ intermediates: true, overwrite: true });
  return uri;
}

function setSharedFiles(uris) {
  mockSharedPayloads = uris.map((uri) => ({ shareType: 'file', value: createFile(uri) }));
}

async function launchApp(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  const unsubscribe = incomingFiles.subscribe(onFiles, onError);
  await flushPromises();
  return unsubscribe;
}

async function openUrl(url) {
  urlListeners.forEach((listener) => listener({ url }));
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockSharedPayloads = [];
  urlListeners.clear();
  Linking.addEventListener.mockImplementation((_eventName, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  incomingFiles = createIncomingFiles();
});

describe.each([
  ['ios', INBOX_URI],
  ['android', CONTENT_URI],
])('"Open with" on %s', (os, uri) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('delivers the file of a cold start once', async () => {
    const unsubscribe = await launchApp(createFile(uri));
    unsubscribe();
    await launchApp(uri);

    expect(onFiles.mock.calls).toEqual([[[EXPECTED_FILE]]]);
  });

  test('delivers the file of a warm start', async () => {
    await launchApp();
    await openUrl(createFile(uri));

    expect(onFiles.mock.calls).toEqual([[[EXPECTED_FILE]]]);
  });

  test('reports a file that cannot be read', async () => {
    await launchApp(`${uri}.missing`);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("refuses one of the app's attachments and leaves it unchanged", async () => {
    const attachmentUri = createFile('file:///mock/document/attachments/a.pdf');

    await launchApp(attachmentUri);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(new File(attachmentUri).exists).toBe(true);
  });

  test.each(['https://example.org/bill.pdf', 'duedates://open'])('ignores %s', async (url) => {
    await launchApp(url);
    expect([...onFiles.mock.calls, ...onError.mock.calls]).toEqual([]);
  });
});

test('removes a delivered file from the iOS Inbox', async () => {
  await launchApp(createFile(INBOX_URI));
  expect(new File(INBOX_URI).exists).toBe(false);
});

test('a file whose import outlasts a subscription reaches the next one', async () => {
  Linking.getInitialURL.mockResolvedValue(createFile(INBOX_URI));
  const unsubscribe = incomingFiles.subscribe(jest.fn(), jest.fn());
  unsubscribe();
  await flushPromises();

  await launchApp();

  expect(onFiles).toHaveBeenCalledWith([EXPECTED_FILE]);
});

describe('Share on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('delivers the files of a cold start together', async () => {
    setSharedFiles([CONTENT_URI, 'content://media/images/Bill.pdf']);
    await launchApp(SHARE_URL);

    expect(onFiles.mock.calls).toEqual([[[EXPECTED_FILE, EXPECTED_FILE]]]);
  });

  test('delivers the file of a warm start once', async () => {
    await launchApp();
    setSharedFiles([CONTENT_URI]);

    await openUrl(SHARE_URL);
    await openUrl(SHARE_URL);

    expect(onFiles.mock.calls).toEqual([[[EXPECTED_FILE]]]);
  });

  test('ignores shared text that looks like a URI', async () => {
    mockSharedPayloads = [{ shareType: 'text', value: createFile(CONTENT_URI) }];
    await launchApp(SHARE_URL);

    expect(onFiles).not.toHaveBeenCalled();
  });
});
