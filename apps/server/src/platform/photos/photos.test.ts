import { mkdir, rmdir, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { useSandbox } from '@scooter/sandbox/testing';
import { storedFiles } from '@scooter/sandbox/testing/accounts';
import { parkingPhoto } from '@scooter/sandbox/testing/ride';
import { expect, it } from 'vitest';
import { loosePhotos } from '../tables';

const sandbox = await useSandbox({
  demo: false,
  photosInFolder: true,
  settings: { LOG_LEVEL: 'silent' },
});
const { photos } = sandbox.server.platform;
const { db } = sandbox.server.platform;
const photo = await parkingPhoto();

const save = (): Promise<string> =>
  photos.save({ photo }, (_tx, keys) => Promise.resolve(keys.photo));

it('keeps a saved photo until a discard commits', async () => {
  const key = await save();
  const rolledBack = db.transaction(async (tx) => {
    await photos.discard(tx, [key]);
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow();
  await sandbox.advance(2 * 3600);
  expect(await photos.read(key)).toBeInstanceOf(Buffer);

  await photos.discard(db, [key]);
  await sandbox.advance(0);
  await expect(photos.read(key)).rejects.toMatchObject({ status: 404 });
});

it('leaves no file behind when its record is refused', async () => {
  const filesBefore = await storedFiles(sandbox);

  await expect(photos.save({ photo }, () => Promise.reject(new Error('refused')))).rejects.toThrow(
    'refused',
  );
  expect(await storedFiles(sandbox)).toEqual(filesBefore);
});

it('tries a failed removal again', async () => {
  const key = await save();
  // A folder in the file's place makes removing it fail.
  const path = join(sandbox.dataDir, 'photos', key);
  await unlink(path);
  await mkdir(path);
  await photos.discard(db, [key]);
  await sandbox.advance(0);
  expect(await db.$count(loosePhotos)).toBe(1);

  await rmdir(path);
  await sandbox.advance(10);
  expect(await db.$count(loosePhotos)).toBe(0);
});
