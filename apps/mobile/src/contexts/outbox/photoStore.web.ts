import { del, get, set } from 'idb-keyval';
import type { PhotoStore } from '../../types/photoStore';

export const photoStore: PhotoStore = {
  async save(name, cameraUri) {
    const photo = await fetch(cameraUri);
    await set(name, await photo.arrayBuffer());
  },
  read: async (name) => (await get<ArrayBuffer>(name)) ?? null,
  remove: (name) => del(name),
};
