import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { paths } from '@scooter/server';

/** Real operators' files may not be redistributed, so they are kept outside the project. */
export function realDataPath(name: string): string {
  return join(process.env.REAL_DATA_DIR ?? join(paths.packageRoot, '../shared/data'), name);
}

export function readRealData(name: string): Buffer {
  return readFileSync(realDataPath(name));
}
