import type { CameraCapturedPicture } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deviceFiles } from '../../contexts/files/deviceFiles';

const QUALITY = 0.7;

/** The URI of the photo with no side over `sidePx`, or of the original if shrinking fails. */
export async function shrinkPhoto(
  { uri, width, height }: CameraCapturedPicture,
  sidePx: number,
): Promise<string> {
  if (Math.max(width, height) <= sidePx) return uri;
  try {
    const smaller = await saveResized(uri, width > height ? { width: sidePx } : { height: sidePx });
    deviceFiles.discard(uri);
    return smaller;
  } catch {
    // A phone short of memory or storage must not lose the photo, and the server takes it whole.
    return uri;
  }
}

/** Each bitmap is tens of megabytes outside JavaScript's heap, so none waits for the collector. */
async function saveResized(
  uri: string,
  size: { width: number } | { height: number },
): Promise<string> {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
    .finally(() => image.release());
  return saved.uri;
}
