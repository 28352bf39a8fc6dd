import type { IsoDate } from '../../src/domain/dates';
import { type MinorUnits, toDecimalString } from '../../src/domain/money';
import type { Company } from './companies';

// Positions and lengths are millimetres from the top left of an A4 page. Font sizes are points.

interface TextStyle {
  fontSize?: number;
  isBold?: boolean;
  isRightAligned?: boolean;
  color?: string;
}

export type PageElement = { x: number; y: number } & (
  | ({ kind: 'text'; text: string } & TextStyle)
  | { kind: 'rectangle'; width: number; height: number; color: string }
  | { kind: 'perforation'; width: number; height: number }
  | { kind: 'qrCode'; payload: string; size: number }
);

export type SamplePage = PageElement[];

export const LEFT_MARGIN = 20;
const RIGHT_MARGIN = 190;
export const SECONDARY_COLOR = '#55575e';
const LINE_HEIGHT = 6;
const ROW_HEIGHT = 10;

export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

export function formatAmount(amount: MinorUnits, groupSeparator = '’'): string {
  return toDecimalString(amount).replace(/\B(?=(\d{3})+\.)/g, groupSeparator);
}

/** `y` is the baseline. */
export function createText(text: string, x: number, y: number, style?: TextStyle): PageElement {
  return { kind: 'text', text, x, y, ...style };
}

export function createParagraph(y: number, lines: string[]): PageElement[] {
  return lines.map((line, lineIndex) => createText(line, LEFT_MARGIN, y + lineIndex * LINE_HEIGHT));
}

export function createSection(y: number, heading: string, lines: string[]): PageElement[] {
  return [
    createText(heading, LEFT_MARGIN, y, { fontSize: 12, isBold: true }),
    ...createParagraph(y + LINE_HEIGHT + 1, lines),
  ];
}

export function createLetterhead(company: Company, title: string): PageElement[] {
  const { name, brand, color, street, buildingNumber, postalCode, town } = company;
  const addressStyle = { fontSize: 10, isRightAligned: true, color: SECONDARY_COLOR };
  return [
    createText(brand, LEFT_MARGIN, 28, { fontSize: 28, isBold: true, color }),
    createText(name, RIGHT_MARGIN, 23, addressStyle),
    createText(
      `${street} ${buildingNumber}, ${postalCode} ${town}`,
      RIGHT_MARGIN,
      28,
      addressStyle,
    ),
    createRule(35, 0.6, color),
    createText(title, LEFT_MARGIN, 54, { fontSize: 18, isBold: true }),
  ];
}

function createRule(y: number, height: number, color: string): PageElement {
  return { kind: 'rectangle', x: LEFT_MARGIN, y, width: RIGHT_MARGIN - LEFT_MARGIN, height, color };
}

function createRow(y: number, label: string, value: string, isBold = false): PageElement[] {
  return [
    createRule(y, 0.25, '#d4d4d4'),
    createText(label, LEFT_MARGIN, y + 6.5, { isBold }),
    createText(value, RIGHT_MARGIN, y + 6.5, { isBold, isRightAligned: true }),
  ];
}

export function createTable(y: number, rows: [label: string, value: string][]): PageElement[] {
  return rows.flatMap((row, rowIndex) => createRow(y + rowIndex * ROW_HEIGHT, ...row));
}

export type LineItem = [description: string, amount: MinorUnits];

export function sumLineItems(items: LineItem[]): MinorUnits {
  return items.reduce((total, [, amount]) => total + amount, 0);
}

export function createPriceTable(y: number, items: LineItem[]): PageElement[] {
  const total = formatAmount(sumLineItems(items));
  return [
    ...createTable(
      y,
      items.map(([description, amount]) => [description, formatAmount(amount)]),
    ),
    ...createRow(y + items.length * ROW_HEIGHT, 'Total CHF', total, true),
  ];
}
