export interface DeviceFiles {
  /** A photo from the camera, as a part that this platform's FormData can send. */
  toFormPart(photoUri: string, fileName: string): Promise<Blob>;
  discard(photoUri: string): void;
  /** Hands the rider a JSON file to keep. */
  offerJson(fileName: string, json: string): Promise<void>;
}
