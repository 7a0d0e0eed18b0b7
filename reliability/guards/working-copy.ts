import { cp, mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { paths } from '@scooter/server';
import type { Edit } from './sabotage';

const WORKSPACES = ['apps/server', 'packages/core', 'packages/sandbox'];
const OTHER_SOURCES = ['reliability', 'scripts', 'package.json', 'tsconfig.base.json'];

/** Copies the sources into `folder`, where our own packages resolve to the copy. Gives its root. */
export async function makeWorkingCopy(folder: string): Promise<string> {
  const root = join(folder, 'copy');
  const filter = (path: string): boolean => !['node_modules', 'dist'].includes(basename(path));
  for (const source of [...WORKSPACES, ...OTHER_SOURCES])
    await cp(join(paths.packageRoot, source), join(root, source), { recursive: true, filter });
  const scope = join(root, 'node_modules/@scooter');
  await mkdir(scope, { recursive: true });
  for (const workspace of WORKSPACES)
    await symlink(join(root, workspace), join(scope, basename(workspace)));
  await symlink(join(paths.packageRoot, 'node_modules'), join(folder, 'node_modules'));
  return root;
}

/** Throws if the code that the edit was written for has changed. */
export function applyEdit(text: string, { file, find, replace }: Edit): string {
  const parts = text.split(find);
  if (parts.length !== 2) throw new Error(`${file} should hold this exactly once: ${find}`);
  return parts.join(replace);
}

export const pathOf = (root: string, { file }: Edit): string => join(root, 'apps/server', file);

/** Runs `work` with the edits in place, and then undoes them. */
export async function withEdits<Result>(
  root: string,
  [edit, ...others]: Edit[],
  work: () => Promise<Result>,
): Promise<Result> {
  if (!edit) return work();
  const path = pathOf(root, edit);
  const original = await readFile(path, 'utf8');
  await writeFile(path, applyEdit(original, edit));
  return withEdits(root, others, work).finally(() => writeFile(path, original));
}
