import { Platform } from 'react-native';

import { setAppSwitcherProtection } from './appSwitcherProtection';

const mockWindow = { isSecure: false, blurIntensity: 0 };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    preventScreenCapture: async () => (mockWindow.isSecure = true),
    allowScreenCapture: async () => (mockWindow.isSecure = false),
    enableAppSwitcherProtection: async (intensity) => (mockWindow.blurIntensity = intensity),
    disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = 0),
  }),
}));

beforeEach(() => {
  Object.assign(mockWindow, { isSecure: false, blurIntensity: 0 });
});

test.each([
  ['ios', { isSecure: false, blurIntensity: 1 }],
  ['android', { isSecure: true, blurIntensity: 0 }],
])('enabling on %s sets %j', async (os, expectedWindow) => {
  jest.replaceProperty(Platform, 'OS', os);
  await setAppSwitcherProtection(true);
  expect(mockWindow).toEqual(expectedWindow);
});

test.each(['ios', 'android'])('disabling on %s removes the protection', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  await setAppSwitcherProtection(true);

  await setAppSwitcherProtection(false);

  expect(mockWindow).toEqual({ isSecure: false, blurIntensity: 0 });
});

test('protects the window of a recreated Android activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await setAppSwitcherProtection(true);
  mockWindow.isSecure = false;

  await setAppSwitcherProtection(true);

  expect(mockWindow.isSecure).toBe(true);
});
