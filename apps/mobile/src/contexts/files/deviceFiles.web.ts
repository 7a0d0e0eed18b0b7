import type { DeviceFiles } from '../../types/deviceFiles';

export const deviceFiles: DeviceFiles = {
  async toFormPart(dataUri, fileName) {
    const photo = await (await fetch(dataUri)).blob();
    return new File([photo], fileName, { type: photo.type });
  },

  // A browser's photo is a data URI, which lives only in memory.
  discard: () => undefined,

  async offerJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
