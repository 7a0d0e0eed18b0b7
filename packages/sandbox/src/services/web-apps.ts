import { existsSync } from 'node:fs';
import { mkdir, symlink } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { paths } from '@scooter/server';
import { run } from './programs';

/** Puts the two web builds where a server that was installed in `folder` looks for them. */
export async function installWebApps(folder: string): Promise<void> {
  for (const built of [paths.riderApp, paths.backOffice]) {
    if (!existsSync(built)) await run('npm', ['run', 'build'], { cwd: paths.packageRoot });
    const installed = join(folder, relative(paths.packageRoot, built));
    await mkdir(dirname(installed));
    await symlink(built, installed);
  }
}
