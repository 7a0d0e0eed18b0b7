import { File } from 'expo-file-system';
import sharp from 'sharp';
import { cacheJpeg } from './camera';
import { phone } from './phone';

export const SaveFormat = { JPEG: 'jpeg' };

const release = () => undefined;

/** Like the native module, it works out the side that is not given, and saves to the cache folder. */
export const ImageManipulator = {
  manipulate: (uri: string) => ({
    resize: (size: { width?: number; height?: number }) => ({
      release,
      async renderAsync() {
        await phone.whileResizing();
        const image = sharp(Buffer.from(new File(uri).bytesSync())).resize(size);
        return { release, saveAsync: async () => ({ uri: await cacheJpeg(image) }) };
      },
    }),
  }),
};
