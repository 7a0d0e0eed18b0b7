import { cp, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { paths } from '@scooter/server';
import { bundleServer } from '../../../../scripts/bundle-server';

/** Lays the product out in `folder` as an install does, without the web apps. Gives its command. */
export async function installBundle(folder: string): Promise<string> {
  const outdir = join(folder, 'apps/server/dist');
  await bundleServer(outdir);
  await cp(paths.migrations, join(folder, 'apps/server/migrations'), { recursive: true });
  await symlink(join(paths.packageRoot, 'node_modules'), join(folder, 'node_modules'));
  await writeFile(join(folder, 'package.json'), JSON.stringify({ type: 'module' }));
  return join(outdir, 'cli.js');
}
