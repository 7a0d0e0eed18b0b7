import type { CameraCapturedPicture, CameraView } from 'expo-camera';

/** Keeps even a photo that could not be shrunk well under the server's limit. */
const QUALITY = 0.6;
const RETRY_MS = 200;

/** A browser calls its camera ready a moment before the first frame, hence the further tries. */
export async function takeJpeg(camera: CameraView, triesLeft = 15): Promise<CameraCapturedPicture> {
  try {
    return await camera.takePictureAsync({ imageType: 'jpg', quality: QUALITY });
  } catch (error) {
    const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return takeJpeg(camera, triesLeft - 1);
  }
}
