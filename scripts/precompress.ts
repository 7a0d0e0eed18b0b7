import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

/** Writes a `.gz` beside each large kind of file, so that the server need not compress it for every visitor. */
export async function precompress(dir: string): Promise<void> {
  const files = await glob('**/*.{js,mjs,css,ttf}', { cwd: dir, absolute: true });
  await Promise.all(
    files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))),
  );
}
