import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, BackHandler } from 'react-native';

import { appLifecycle } from './appLifecycle';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function spyOnSubscription(emitter) {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(emitter, 'addEventListener').mockReturnValue({ remove });
  return { remove, emit: (value?) => addEventListener.mock.lastCall[1](value) };
}

test('reports the three app states and no other', () => {
  const { emit } = spyOnSubscription(AppState);
  const listener = jest.fn();
  appLifecycle.subscribeToAppState(listener);

  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach(emit);

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('a Back listener consumes the event', () => {
  const { emit } = spyOnSubscription(BackHandler);
  const listener = jest.fn();
  appLifecycle.subscribeToBackPress(listener);

  expect(emit()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['subscribeToAppState', AppState],
  ['subscribeToBackPress', BackHandler],
])('%s returns the function that unsubscribes', (functionName, emitter) => {
  const { remove } = spyOnSubscription(emitter);
  const unsubscribe = appLifecycle[functionName](jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test('hides the splash screen', () => {
  appLifecycle.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
])('the color scheme %s sets the override %s', (colorScheme, expectedOverride) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  appLifecycle.setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedOverride);
});
