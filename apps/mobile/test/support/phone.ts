import type { LatLng } from '@scooter/core/api';

type Watcher = (location: { coords: object }) => void;

/** The hardware behind the mocked native modules. */
export const phone = {
  allowsLocation: true,
  allowsCamera: true,
  hasNetwork: true,
  keychain: new Map<string, string>(),
  coords: null as object | null,
  watchers: new Set<Watcher>(),

  standAt({ lat, lng }: LatLng, accuracy: number | null = 5) {
    const coords = (this.coords = { latitude: lat, longitude: lng, accuracy });
    for (const watcher of this.watchers) watcher({ coords });
  },

  reset() {
    Object.assign(this, {
      allowsLocation: true,
      allowsCamera: true,
      hasNetwork: true,
      coords: null,
    });
    this.keychain.clear();
  },
};
