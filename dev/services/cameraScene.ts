import type { ScannedCode } from '../../src/services/capture';
import { getScenario } from '../scenario';
import { createContext, readPixels } from './canvas';
import { getToday } from './clock';
import { renderPdfPage } from './pdfRenderer';
import { scanQrCodes } from './qrDecoder';

const PHOTO_SIZE = { width: 1800, height: 2400 };
const PAGE_LONG_EDGE = 2080;
const TILT_RADIANS = 0.025;

export interface CameraScene {
  photo: HTMLCanvasElement;
  codes: ScannedCode[];
}

function drawPageOnTable(page: HTMLCanvasElement, tiltRadians: number): CanvasRenderingContext2D {
  const { width, height } = PHOTO_SIZE;
  const context = createContext(PHOTO_SIZE);
  context.translate(width / 2, height / 2);

  const tableGradient = context.createRadialGradient(0, 0, width / 3, 0, 0, height / 1.5);
  tableGradient.addColorStop(0, '#453e36');
  tableGradient.addColorStop(1, '#15130f');
  context.fillStyle = tableGradient;
  context.fillRect(-width / 2, -height / 2, width, height);

  context.rotate(tiltRadians);
  context.imageSmoothingQuality = 'low';
  context.drawImage(page, -page.width / 2, -page.height / 2);
  return context;
}

/** The scenario's sample after `shotCount` pictures. Its first page follows its last. */
export async function createCameraScene(shotCount: number): Promise<CameraScene> {
  const { createSamplePdf } = await import('../samples/createSamplePdf');
  const { bytes, pageCount } = await createSamplePdf(getScenario().sample, getToday());
  const page = await renderPdfPage(bytes, shotCount % pageCount, PAGE_LONG_EDGE);
  const context = drawPageOnTable(page, shotCount % 2 === 0 ? -TILT_RADIANS : TILT_RADIANS);
  return { photo: context.canvas, codes: await scanQrCodes(readPixels(context)) };
}
