import type { DeviceFiles } from '../../types/deviceFiles';

export const deviceFiles: DeviceFiles = {
  async toFormPart(uri, fileName) {
    const photo = await (await fetch(uri)).blob();
    return new File([photo], fileName, { type: photo.type });
  },

  // A browser's photo lives only in memory.
  discard: () => undefined,

  async offerJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
