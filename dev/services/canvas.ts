import type { Size } from '../../src/domain/geometry';
import type { ImageFile } from '../../src/services/capture';
import { readBlob, writeCacheFile } from './fileSystem';

/** The canvas starts white, because JPEG has no transparency. */
export function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas of ${width}×${height} pixels`);
  context.imageSmoothingQuality = 'high';
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return context;
}

/** Applies the EXIF orientation. A smaller image is not enlarged to `maxEdge`. */
export async function loadImage(
  uri: string,
  maxEdge = Infinity,
  rotationDegrees = 0,
): Promise<CanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const isSideways = rotationDegrees % 180 !== 0;
  const context = createContext(isSideways ? { width: height, height: width } : { width, height });
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  bitmap.close();
  return context;
}

export function readPixels(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

export async function writeJpeg(canvas: HTMLCanvasElement, quality = 0.92): Promise<ImageFile> {
  const blob = await new Promise<Blob | null>((resolve) => {
    canvas.toBlob(resolve, 'image/jpeg', quality);
  });
  const { width, height } = canvas;
  if (!blob) throw new Error(`Cannot encode a JPEG of ${width}×${height} pixels`);
  return { uri: await writeCacheFile('image.jpg', blob), width, height };
}
