import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

export class FolderInUseError extends Error {}

/** Takes the system's lock on a folder, which ends with the process however it dies. Returns the unlock. */
export function lockFolder(dir: string): () => void {
  mkdirSync(dir, { recursive: true });
  const fd = openSync(join(dir, 'lock'), 'a+');
  if (!tryLock(fd)) {
    closeSync(fd);
    throw new FolderInUseError(
      `The data folder ${dir} is in use by another process. Stop it, or choose another folder.`,
    );
  }
  return () => closeSync(fd);
}
