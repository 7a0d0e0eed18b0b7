import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type OnClose = (closer: () => unknown) => void;

/** Builds something in a new folder. Closing it, or a failure halfway, undoes every step so far. */
export async function inThrowawayFolder<Built>(
  build: (folder: string, onClose: OnClose) => Promise<Built>,
): Promise<Built & { close: () => Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'scooter-sharing-'));
  // PostgreSQL may run as another user.
  await chmod(folder, 0o711);
  const closers: (() => unknown)[] = [() => rm(folder, { recursive: true, force: true })];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    return { ...(await build(folder, (closer) => closers.push(closer))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
