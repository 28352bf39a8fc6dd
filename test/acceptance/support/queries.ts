import { screen, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array/sortBy';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** A row's label lists its title, value and hint. A string matches the leading parts. */
function toLabelPattern(name: string | RegExp) {
  return typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}(,|$)`) : name;
}

/** Amounts contain no-break spaces. */
export function normalizeSpaces(text: string) {
  return text.replace(/\s+/g, ' ');
}

function readText(element: TestInstance): string {
  const parts = element.children.map((child) =>
    typeof child === 'string' ? child : readText(child),
  );
  return normalizeSpaces(parts.join(''));
}

export function listAncestors({ parent }: TestInstance): TestInstance[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

export function getControl(role: ControlRole, name: string | RegExp) {
  return screen.getByRole(role, { name: toLabelPattern(name) });
}

export function queryControl(role: ControlRole, name: string | RegExp) {
  return screen.queryByRole(role, { name: toLabelPattern(name) });
}

export function getButton(name: string | RegExp) {
  return getControl('button', name);
}

export function queryButton(name: string | RegExp) {
  return queryControl('button', name);
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

/** The first heading of the screen or sheet in front. */
export function getTitle() {
  return readText(screen.getAllByRole('heading')[0]);
}

export function listErrors() {
  return screen.queryAllByRole('alert').map(readText);
}

/** The last text of the row that starts with `label`. */
export function getRowValue(label: string) {
  const [row] = listAncestors(screen.getByText(label)).filter(({ props }) => props.accessible);
  return within(row).getAllByText(/./).map(readText).at(-1);
}

/** The tag beside the label of a field in Review, or null. */
export function getSourceTag(label: string) {
  const [labelLine] = listAncestors(screen.getByText(label));
  const tag = within(labelLine).queryByText(/^(from QR|from text|as last time)$/);
  return tag && readText(tag);
}

/** The reminders in Detail, each as "7 days before: Tue 12 Jan, 09:00". */
export function listReminders() {
  const offsets = screen.queryAllByText(/^(\d+ days? before|On the day)$/).map(readText);
  return offsets.map((offset) => `${offset}: ${getRowValue(offset)}`);
}

function readLabel({ props }: TestInstance) {
  return normalizeSpaces(props.accessibilityLabel);
}

export function listCheckedLabels(role: 'checkbox' | 'radio') {
  return screen.queryAllByRole(role, { checked: true }).map(readLabel);
}

/** A virtualized list reuses its cells, so the order of elements is not the order on screen. */
function getTopOffset(element: TestInstance): number {
  const offsets = listAncestors(element).map(({ props }) => StyleSheet.flatten(props.style)?.top);
  return offsets.find((offset) => offset !== undefined) ?? 0;
}

function listRowElements() {
  return screen.queryAllByRole('button').filter(({ props }) => props.accessibilityActions);
}

export function getListScrollView() {
  const [firstRow] = listRowElements();
  return listAncestors(firstRow).filter(({ type }) => type === 'RCTScrollView')[0];
}

/** The labels of the mounted document rows, from top to bottom. */
export function listRows() {
  return sortBy(listRowElements(), [getTopOffset]).map(readLabel);
}

export function listRowTitles() {
  return listRows().map((label) => label.split(', ')[0]);
}

/** The nearest heading above the row `title`. */
export function getGroupHeading(title: string) {
  const rowOffset = getTopOffset(getButton(title));
  return sortBy(screen.getAllByRole('heading'), [getTopOffset])
    .filter((heading) => getTopOffset(heading) < rowOffset)
    .map(readText)
    .at(-1);
}
