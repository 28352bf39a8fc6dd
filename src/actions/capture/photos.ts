import { DETECTION_EDGE, detectPageCorners } from '../../analysis/pageCorners/detectPageCorners';
import { calculateCroppedSize } from '../../domain/cropping';
import type { Corners } from '../../domain/geometry';
import type { ImageFile } from '../../services/capture';
import type { ActionContext } from '../ActionContext';
import { deleteOnFailure, deleteTemporaryFiles } from '../files/staging';
import { stageFile, type Crop, type DraftFile } from './draftFiles';

/** Enough for the densest QR-bill on a whole page, and small enough to decode in memory. */
const ORIGINAL_JPEG = { maxEdge: 4096, quality: 0.92 };
const STORED_JPEG = { maxEdge: 2000, quality: 0.7 };

function stageJpeg(context: ActionContext, { uri, width, height }: ImageFile): Promise<DraftFile> {
  return stageFile(context, uri, { mime: 'image/jpeg', width, height, pageCount: 1 });
}

/** An upright, full-resolution copy of the image at `uri`, in the staging directory. */
export async function createOriginal(
  context: ActionContext,
  uri: string,
  rotationDegrees = 0,
): Promise<ImageFile> {
  const image = await context.services.imageProcessor.convertToJpeg(uri, {
    ...ORIGINAL_JPEG,
    rotationDegrees,
  });
  return { ...image, uri: (await stageJpeg(context, image)).uri };
}

async function renderCrop(context: ActionContext, crop: Crop): Promise<DraftFile> {
  const { imageProcessor } = context.services;
  const { original, corners } = crop;
  const corrected =
    corners &&
    (await imageProcessor.correctPerspective(
      original.uri,
      corners,
      calculateCroppedSize(corners, original),
    ));
  try {
    const stored = await imageProcessor.convertToJpeg((corrected ?? original).uri, STORED_JPEG);
    return { ...(await stageJpeg(context, stored)), crop };
  } finally {
    if (corrected) await deleteTemporaryFiles(context, [corrected.uri]);
  }
}

async function findCorners(context: ActionContext, original: ImageFile): Promise<Corners | null> {
  return detectPageCorners(
    await context.services.imageProcessor.readGrayscale(original.uri, DETECTION_EDGE),
  );
}

/** Crops `original` to the page that it shows, and downsizes it for storage. */
export async function createPhotoPage(
  context: ActionContext,
  original: ImageFile,
): Promise<DraftFile> {
  try {
    return await renderCrop(context, { original, corners: await findCorners(context, original) });
  } catch (error) {
    // Cropping is an improvement, so its failure must not cost the page.
    console.warn(error);
    return deleteOnFailure(context, [original.uri], () =>
      renderCrop(context, { original, corners: null }),
    );
  }
}

/**
 * Rotates the photo behind `file` and crops it to `corners`, which refer to the rotated photo.
 * Returns the file that replaces `file`.
 */
export async function recropPhoto(
  context: ActionContext,
  file: DraftFile,
  rotationDegrees: number,
  corners: Corners | null,
): Promise<DraftFile> {
  const original = await createOriginal(
    context,
    (file.crop?.original ?? file).uri,
    rotationDegrees,
  );
  const cropped = await deleteOnFailure(context, [original.uri], () =>
    renderCrop(context, { original, corners }),
  );
  return { ...cropped, text: file.text, qrPayloads: file.qrPayloads };
}
