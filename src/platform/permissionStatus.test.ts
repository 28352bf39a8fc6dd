import { toPermissionStatus } from './permissionStatus';

test.each([
  ['a granted permission', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'a new install on iOS',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'a new install on Android 13',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'a grant with notifications switched off',
    'denied',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
])('%s is %s', (_description, expectedStatus, response) => {
  expect(toPermissionStatus(response)).toBe(expectedStatus);
});
