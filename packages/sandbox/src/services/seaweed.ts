import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BucketAlreadyExists, BucketAlreadyOwnedByYou, S3 } from '@aws-sdk/client-s3';
import { Daemon } from './daemon';
import { freePort, LOOPBACK } from './ports';
import { findProgram } from './programs';

const ADVICE =
  'Run: micromamba create -y -p DIR -c conda-forge seaweedfs, and put DIR/bin on PATH.';

export type S3Settings = Record<
  `S3_${'ENDPOINT' | 'REGION' | 'BUCKET' | 'ACCESS_KEY_ID' | 'SECRET_ACCESS_KEY'}`,
  string
>;

export interface Seaweed {
  settings: S3Settings;
  daemon: Daemon;
}

export function s3Client(settings: S3Settings): S3 {
  return new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: true,
    defaultsMode: 'standard',
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });
}

/** SeaweedFS as an S3 server that checks signatures, with one empty bucket. */
export async function startSeaweed(folder: string): Promise<Seaweed> {
  const command = findProgram('weed', ADVICE);
  const dataDir = join(folder, 'seaweed');
  const s3Port = await freePort();
  const settings = {
    S3_ENDPOINT: `http://${LOOPBACK}:${s3Port}`,
    S3_REGION: 'eu-west-1',
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'server',
    S3_SECRET_ACCESS_KEY: randomUUID(),
  };
  await mkdir(dataDir);
  await writeFile(join(dataDir, 's3.json'), JSON.stringify(identities(settings)));

  const daemon = new Daemon({
    command,
    args: await serverArgs(dataDir, s3Port),
    cwd: dataDir,
    logFile: join(folder, 'seaweed.log'),
    isReady: () => canStore(settings),
  });
  await daemon.start();
  return { settings, daemon };
}

function identities({ S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }: S3Settings): object {
  const credentials = [{ accessKey: S3_ACCESS_KEY_ID, secretKey: S3_SECRET_ACCESS_KEY }];
  return { identities: [{ name: 'server', credentials, actions: ['Admin', 'Read', 'Write'] }] };
}

async function serverArgs(dataDir: string, s3Port: number): Promise<string[]> {
  const flags: Record<string, string | number | boolean> = {
    dir: dataDir,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'volume.minFreeSpace': 0,
    'volume.preStopSeconds': 0,
    'filer.localSocket': join(dataDir, 'filer.sock'),
    s3: true,
    's3.config': join(dataDir, 's3.json'),
    's3.ip.bind': LOOPBACK,
    's3.localSocket': join(dataDir, 's3.sock'),
    's3.port': s3Port,
    's3.port.grpc': await freePort(),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  return ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
}

/** The port opens some seconds before a volume is there to write to. */
async function canStore(settings: S3Settings): Promise<boolean> {
  const s3 = s3Client(settings);
  const probe = { Bucket: settings.S3_BUCKET, Key: 'probe' };
  try {
    await s3.createBucket({ Bucket: probe.Bucket }).catch((error: unknown) => {
      const exists =
        error instanceof BucketAlreadyExists || error instanceof BucketAlreadyOwnedByYou;
      if (!exists) throw error;
    });
    await s3.putObject({ ...probe, Body: Buffer.alloc(4096) });
    await s3.deleteObject(probe);
    return true;
  } finally {
    s3.destroy();
  }
}
