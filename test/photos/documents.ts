import type { Random } from './random';
import { Sheet } from './Sheet';

/** An A4 bill with the inner rectangles that a detector could mistake for the page. */
export function createBill(random: Random): Sheet {
  const sheet = new Sheet(210, 297, random.getNumber(0.08, 0.35), random);
  const hasPaymentPart = random.getBoolean(0.5);
  const bodyBottom = hasPaymentPart ? 186 : random.getNumber(150, 268);
  drawHeader(sheet, random);
  sheet.drawParagraph(random.pickItem([20, 120]), 50, 55, 20);
  for (let top = 80; top + 15 < bodyBottom;) {
    const height = Math.min(random.getNumber(15, 130), bodyBottom - top);
    random.pickItem([drawBodyText, drawTable, drawTintedBox])(sheet, top, height, random);
    top += height + 8;
  }
  if (hasPaymentPart) drawPaymentPart(sheet, 192);
  else drawFooter(sheet, random);
  return sheet;
}

export function createPaymentSlip(random: Random): Sheet {
  const sheet = new Sheet(210, 105, random.getNumber(0.08, 0.35), random);
  drawPaymentPart(sheet, 0);
  return sheet;
}

/** Thermal paper has paler print and narrower margins than a bill. */
export function createReceipt(random: Random): Sheet {
  const height = Math.round(random.getNumber(140, 400));
  const sheet = new Sheet(80, height, random.getNumber(0.2, 0.55), random);
  sheet.drawText(15, 10, 50, 2);
  for (let top = 28; top + 30 < height; top += 30) {
    const blockHeight = random.getNumber(8, 26);
    sheet.drawParagraph(4, top, 45, blockHeight);
    sheet.drawParagraph(62, top, 14, blockHeight);
  }
  return sheet;
}

function drawHeader(sheet: Sheet, random: Random): void {
  const hasBand = random.getBoolean(0.3);
  if (hasBand) {
    const margin = random.pickItem([0, 5, 12, 15]);
    sheet.fillRectangle(margin, margin, 210 - 2 * margin, 38 - margin, random.getNumber(0.1, 0.5));
  }
  const strokeWidth = random.pickItem([1, 1.5, 2]);
  sheet.drawText(20, 20, random.getNumber(40, 90), strokeWidth, hasBand ? 1 : sheet.inkTone);
}

function drawFooter(sheet: Sheet, random: Random): void {
  const hasBand = random.getBoolean(0.1);
  if (hasBand) sheet.fillRectangle(0, 275, 210, 22, random.getNumber(0.1, 0.5));
  if (random.getBoolean(0.15)) sheet.strokeRectangle(10, 44, 190, 228, random.pickItem([0.5, 2]));
  sheet.drawText(20, 283, random.getNumber(20, 170), 0.5, hasBand ? 1 : sheet.inkTone);
}

function drawBodyText(sheet: Sheet, top: number, height: number): void {
  sheet.drawParagraph(20, top, 170, height);
}

function drawTable(sheet: Sheet, top: number, height: number, random: Random): void {
  sheet.fillRectangle(18, top, 174, 7, random.getNumber(0.15, 0.85));
  sheet.strokeRectangle(18, top, 174, height, random.pickItem([0.5, 0.5, 1]));
  sheet.fillRectangle(160, top, 0.5, height);
  for (let rowTop = top + 7; rowTop + 8 <= top + height; rowTop += 8) {
    sheet.fillRectangle(18, rowTop, 174, 0.5);
    sheet.drawText(21, rowTop + 3, random.getNumber(30, 120));
    sheet.drawText(170, rowTop + 3, 16);
  }
}

function drawTintedBox(sheet: Sheet, top: number, height: number, random: Random): void {
  sheet.fillRectangle(18, top, 174, height, random.getNumber(0.7, 0.95));
  sheet.drawParagraph(24, top + 5, 110, height - 10);
}

function drawPaymentPart(sheet: Sheet, top: number): void {
  sheet.fillRectangle(0, top, 210, 0.5);
  sheet.fillRectangle(62, top, 0.5, 105);
  sheet.drawParagraph(5, top + 5, 50, 55);
  sheet.drawParagraph(5, top + 68, 30, 9);
  sheet.drawText(36, top + 82, 21);
  sheet.drawText(67, top + 5, 20);
  sheet.drawQrCode(67, top + 17, 46);
  sheet.drawParagraph(67, top + 68, 40, 9);
  sheet.drawParagraph(118, top + 5, 80, 65);
}
