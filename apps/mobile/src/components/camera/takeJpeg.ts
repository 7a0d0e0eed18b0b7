import type { CameraView } from 'expo-camera';

/** Keeps a 12-megapixel photo well under the server's limit. */
const QUALITY = 0.6;
const RETRY_MS = 200;

/** A browser calls its camera ready a moment before the first frame, hence the further tries. */
export async function takeJpeg(camera: CameraView, triesLeft = 15): Promise<string> {
  try {
    return (await camera.takePictureAsync({ imageType: 'jpg', quality: QUALITY })).uri;
  } catch (error) {
    const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return takeJpeg(camera, triesLeft - 1);
  }
}
