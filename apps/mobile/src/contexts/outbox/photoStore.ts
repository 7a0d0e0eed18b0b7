import { File, Paths } from 'expo-file-system';
import type { PhotoStore } from '../../types/photoStore';

// Names are stored, never whole paths: iOS moves an app's folder when the app is updated.
const fileNamed = (name: string): File => new File(Paths.document, name);

export const photoStore: PhotoStore = {
  save: (name, cameraUri) => new File(cameraUri).copy(fileNamed(name), { overwrite: true }),
  async read(name) {
    const file = fileNamed(name);
    return file.exists ? file.arrayBuffer() : null;
  },
  remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
