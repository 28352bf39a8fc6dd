import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

/**
 * Passes the upright pixels of `context` to `reader`, then releases both. A 12-megapixel photo
 * occupies 48 MB of native memory, which must not wait for garbage collection.
 */
export async function readDecodedImage<Result>(
  context: ImageManipulatorContext,
  reader: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await reader(image);
  } finally {
    image?.release();
    context.release();
  }
}
