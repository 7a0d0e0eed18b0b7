import type { Storage } from './storage';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For a server other than Amazon's. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 15_000;

export async function createS3Storage(settings: S3Settings): Promise<Storage> {
  // The SDK is slow to load, and a server that keeps files in a folder never needs it.
  const { S3, NoSuchKey } = await import('@aws-sdk/client-s3');
  const { bucket: Bucket, region, endpoint, accessKeyId, secretAccessKey } = settings;
  const s3 = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
  });
  const deadline = () => ({ abortSignal: AbortSignal.timeout(TIMEOUT_MS) });

  return {
    async write(Key, Body) {
      await s3.putObject({ Bucket, Key, Body }, deadline());
    },
    async read(Key) {
      try {
        const { Body } = await s3.getObject({ Bucket, Key }, deadline());
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }, deadline());
    },
  };
}
