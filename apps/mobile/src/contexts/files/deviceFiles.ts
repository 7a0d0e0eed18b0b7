import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from '../../types/deviceFiles';

export const deviceFiles: DeviceFiles = {
  // React Native streams a part of this shape from disk, though the DOM's types know only blobs.
  toFormPart: async (uri, name) => ({ uri, name, type: 'image/jpeg' }) as unknown as Blob,

  discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async offerJson(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
