import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { paths } from '@scooter/server';
import type { Edit, Sabotage } from './sabotage';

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

const pathOf = (root: string, { file }: Edit): string => join(root, 'apps/server', file);

/** Describes each edit whose code has moved or changed since the edit was written. */
export function staleEdits(sabotages: Sabotage[]): string[] {
  return sabotages.flatMap(({ guard, edits }) =>
    edits.flatMap((edit) => {
      const path = pathOf(paths.packageRoot, edit);
      if (!existsSync(path)) return `${guard}: there is no ${edit.file}`;
      const count = readFileSync(path, 'utf8').split(edit.find).length - 1;
      return count === 1
        ? []
        : `${guard}: ${edit.file} has \`${edit.find}\` ${count} times, not once`;
    }),
  );
}

/** Runs `work` with the edits in place, and then undoes them. */
export async function withEdits<Result>(
  root: string,
  [edit, ...others]: Edit[],
  work: () => Promise<Result>,
): Promise<Result> {
  if (!edit) return work();
  const path = pathOf(root, edit);
  const original = await readFile(path, 'utf8');
  await writeFile(path, original.split(edit.find).join(edit.replace));
  return withEdits(root, others, work).finally(() => writeFile(path, original));
}
