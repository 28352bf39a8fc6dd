import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AccessibilityActionInfo } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { DOUBLE_TAP_MILLISECONDS } from '../../../src/components/layout/Footer';
import { advanceTimers, waitUntilIdle } from './app';
import {
  getButton,
  getControl,
  getField,
  getListScrollView,
  listAncestors,
  type ControlRole,
} from './queries';

/** A footer ignores touches for a moment after it appears. */
async function waitUntilTouchable(control: TestInstance) {
  if (listAncestors(control).some(({ props }) => props.pointerEvents === 'none'))
    await advanceTimers(DOUBLE_TAP_MILLISECONDS);
}

async function pressControl(role: ControlRole, name: string | RegExp) {
  await waitUntilTouchable(getControl(role, name));
  await fireEvent.press(getControl(role, name));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Both taps arrive before the app can render its reaction to the first. */
export async function pressButtonTwice(name: string) {
  const button = getButton(name);
  await waitUntilTouchable(button);
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await waitUntilIdle();
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function selectRadio(name: string) {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string | RegExp) {
  return pressControl('checkbox', name);
}

export function toggleSwitch(name: string) {
  return pressControl('switch', name);
}

/** Opens the sheet of the row `label`, and selects `option` in it. */
export async function chooseOption(label: string, option: string) {
  await pressButton(label);
  await selectRadio(option);
}

export async function focusField(label: string) {
  await fireEvent(getField(label), 'focus');
  await waitUntilIdle();
}

/** Replaces the text of a field without leaving it. */
export async function typeText(label: string, text: string) {
  await fireEvent.changeText(getField(label), text);
  await waitUntilIdle();
}

/** Replaces the text of a field and leaves it. */
export async function fillField(label: string, text: string) {
  const field = getField(label);
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
  await waitUntilIdle();
}

/** Confirms `value`, an ISO date or a time of day, in the system picker of the row `label`. */
export async function pickDate(label: string, value: string) {
  await pressButton(label);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await waitUntilIdle();
}

export async function performAccessibilityAction(element: TestInstance, actionName: string) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

/** Runs a swipe action as a screen reader does, because gestures are native. */
export async function swipeRow(name: string | RegExp, actionLabel: string) {
  const row = getButton(name);
  const actions: AccessibilityActionInfo[] = row.props.accessibilityActions;
  const action = actions.find(({ label }) => label === actionLabel);
  if (!action) throw new Error(`The row ${name} has no action with actionLabel ${actionLabel}`);
  await performAccessibilityAction(row, action.name);
}

/** Scrolls the list of documents to the offset `y`. */
export async function scrollList(y: number) {
  await fireEvent.scroll(getListScrollView(), { nativeEvent: { contentOffset: { x: 0, y } } });
  await waitUntilIdle();
}
