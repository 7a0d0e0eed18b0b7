/** Keeps photos across restarts. A camera's own URI is temporary on every platform. */
export interface PhotoStore {
  save: (name: string, cameraUri: string) => Promise<void>;
  /** Null when the photo is gone. */
  read: (name: string) => Promise<ArrayBuffer | null>;
  remove: (name: string) => Promise<void>;
}
